import { createSvg, repeatElement } from './svg';

function drawScrew(index: number): string {
  return `<g transform="translate(${480 + index * 50} 705)"><circle r="11" fill="#8B8FA0"/><path d="M-6 0H6M0 -6V6" stroke="#34364A" stroke-width="3"/></g>`;
}

export function drawPhoneParts(): string {
  return createSvg(
    '<linearGradient id="screen" x2="1" y2="1"><stop stop-color="#6D28D9"/><stop offset="1" stop-color="#F08A6C"/></linearGradient>',
    '<rect width="1200" height="800" fill="#E9E5F2"/>',
    repeatElement(
      3,
      index =>
        `<rect x="${108 + index * 320}" y="122" width="260" height="520" rx="38" opacity=".12"/>`,
    ),
    '<rect x="105" y="115" width="250" height="510" rx="34" fill="url(#screen)" stroke="#1D1E2C" stroke-width="10"/><circle cx="230" cy="145" r="9" fill="#1D1E2C"/>',
    '<rect x="420" y="110" width="260" height="520" rx="38" fill="#34364A"/>',
    '<rect x="442" y="135" width="216" height="140" rx="16" fill="#1F6B52"/>',
    repeatElement(
      6,
      index =>
        `<rect x="${460 + (index % 3) * 64}" y="${index < 3 ? 155 : 212}" width="52" height="42" rx="4" fill="${index % 2 ? '#C9CCD6' : '#1D1E2C'}"/>`,
    ),
    '<rect x="442" y="292" width="216" height="255" rx="14" fill="#F2C14E"/><path d="M562 360L518 430H546L538 482L584 408H554Z" fill="#34364A"/>',
    '<rect x="442" y="563" width="216" height="44" rx="14" fill="#1F6B52"/>',
    '<rect x="740" y="110" width="260" height="520" rx="38" fill="#8F6BDB"/>',
    repeatElement(
      2,
      index =>
        `<circle cx="800" cy="${175 + index * 75}" r="26" fill="#1D1E2C" stroke="#C9CCD6" stroke-width="7"/>`,
    ),
    '<rect x="1084" y="190" width="12" height="200" rx="5" fill="#8B8FA0"/><rect x="1068" y="370" width="44" height="200" rx="18" fill="#F08A6C"/>',
    repeatElement(4, drawScrew),
  );
}
