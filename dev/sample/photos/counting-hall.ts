import { createSvg, drawPerson, repeatElement, selectColor } from './svg';

const SHIRT_COLORS = ['#35507A', '#8A3B4A', '#3F7263', '#E7E2D6', '#C48A2C'];

function drawWindow(index: number): string {
  return `<path transform="translate(${70 + index * 232} 0)" d="M0 290V130a66 66 0 0 1 132 0V290ZM66 64V290M0 140H132M0 215H132" fill="#1B2748" stroke="#F6EEDC" stroke-width="8"/>`;
}

function drawTable(y: number, scale: number): string {
  const drawCounter = (index: number): string =>
    drawPerson(55 + index * 115, 0, 1, selectColor(SHIRT_COLORS, y + index));
  const drawBallots = (index: number): string =>
    repeatElement(
      2 + ((index * 5 + y) % 4),
      level =>
        `<rect x="${14 + index * 57}" y="${12 - level * 5}" width="36" height="5" fill="white" stroke="#C5C2B8"/>`,
    );
  return `<g transform="translate(0 ${y}) scale(${scale})">
    ${repeatElement(14, drawCounter)}
    <rect width="1700" height="26" fill="#D9D4C7"/>
    <rect y="26" width="1700" height="40" fill="#22335C"/>
    ${repeatElement(28, drawBallots)}
  </g>`;
}

export function drawCountingHall(): string {
  return createSvg(
    '<rect width="1200" height="800" fill="#E3D2B0"/>',
    repeatElement(5, drawWindow),
    '<rect y="320" width="1200" height="60" fill="#7A5234"/>',
    '<rect y="380" width="1200" height="420" fill="#B98A57"/>',
    drawTable(410, 0.75),
    drawTable(545, 1.1),
    drawTable(725, 1.6),
  );
}
