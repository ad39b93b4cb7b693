import { createSvg, drawPerson, repeatElement, selectColor } from './svg';

const SHIRT_COLORS = ['#C8281E', '#C8281E', '#9E1B14', '#F4F1EA', '#27324A'];

function drawFloodlight(x: number): string {
  return `<circle cx="${x}" cy="95" r="190" fill="url(#glow)"/>
    <rect x="${x - 5}" y="110" width="10" height="140" fill="#141B2D"/>
    ${repeatElement(8, index => `<circle cx="${x - 36 + (index % 4) * 24}" cy="${index < 4 ? 80 : 104}" r="10" fill="white"/>`)}`;
}

function drawSpectatorRow(rowIndex: number): string {
  return repeatElement(56, seatIndex =>
    drawPerson(
      seatIndex * 22 + (rowIndex % 2) * 11,
      315 + rowIndex * 22 + 3 * Math.sin(seatIndex * 7 + rowIndex),
      0.33,
      selectColor(SHIRT_COLORS, rowIndex * 56 + seatIndex),
    ),
  );
}

export function drawStadium(): string {
  return createSvg(
    '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#16224A"/><stop offset="1" stop-color="#C9705A"/></linearGradient>',
    '<radialGradient id="glow"><stop stop-color="#FFF8DC" stop-opacity=".8"/><stop offset="1" stop-color="#FFF8DC" stop-opacity="0"/></radialGradient>',
    '<rect width="1200" height="260" fill="url(#sky)"/>',
    drawFloodlight(170),
    drawFloodlight(1030),
    '<rect y="240" width="1200" height="280" fill="#141B2D"/>',
    repeatElement(9, drawSpectatorRow),
    '<rect y="488" width="1200" height="34" fill="#9E1B14"/>',
    repeatElement(
      7,
      index =>
        `<rect y="${520 + index * 40}" width="1200" height="40" fill="${index % 2 ? '#2F8A43' : '#389A4D'}"/>`,
    ),
    repeatElement(
      25,
      index =>
        `<path d="M${420 + index * 15} 440v120" stroke="white" opacity=".45"/>`,
    ),
    repeatElement(
      8,
      index =>
        `<path d="M420 ${440 + index * 15}h360" stroke="white" opacity=".45"/>`,
    ),
    '<path d="M420 560V440H780V560M0 560H1200M330 560L290 620H910L870 560M150 560L10 740H1190L1050 560" fill="none" stroke="white" stroke-width="6"/>',
    '<ellipse cx="604" cy="692" rx="17" ry="5" opacity=".3"/><circle cx="600" cy="678" r="14" fill="white"/>',
  );
}
