type Pen = CanvasRenderingContext2D;

const WIDTH = 1600;
const HEIGHT = 1200;
const TOUCHLINE = 620;
const SCARVES = ['#e8eef2', '#d1495b', '#edae49', '#4f9bd9', '#33475b'];

function disc(
  pen: Pen,
  colour: string | CanvasGradient,
  x: number,
  y: number,
  radius: number,
): void {
  pen.fillStyle = colour;
  pen.beginPath();
  pen.arc(x, y, radius, 0, 2 * Math.PI);
  pen.fill();
}

function drawSky(pen: Pen): void {
  const dusk = pen.createLinearGradient(0, 0, 0, 440);
  dusk.addColorStop(0, '#14284b');
  dusk.addColorStop(1, '#e58f65');
  pen.fillStyle = dusk;
  pen.fillRect(0, 0, WIDTH, TOUCHLINE);
  for (const x of [180, 620, 980, 1420]) {
    pen.fillStyle = '#16202c';
    pen.fillRect(x - 5, 200, 10, 240);
    const glow = pen.createRadialGradient(x, 200, 16, x, 200, 110);
    glow.addColorStop(0, '#fffbe6');
    glow.addColorStop(0.15, '#fffbe666');
    glow.addColorStop(1, '#fffbe600');
    disc(pen, glow, x, 200, 110);
  }
}

function drawStand(pen: Pen, seconds: number): void {
  pen.fillStyle = '#16202c';
  pen.fillRect(0, 420, WIDTH, TOUCHLINE - 420);
  for (let row = 0; row < 6; row++) {
    for (let seat = 0; seat < 62; seat++) {
      const wave = 8 * Math.max(0, Math.sin(seat / 6 - seconds * 2));
      const scarf = SCARVES[((seat * seat + row * 7) % 13) % SCARVES.length];
      disc(
        pen,
        scarf ?? '#fff',
        seat * 26 + (row % 2) * 13,
        458 + row * 27 - wave,
        9,
      );
    }
  }
}

function drawPitch(pen: Pen): void {
  for (let stripe = 0; stripe < 8; stripe++) {
    pen.fillStyle = stripe % 2 ? '#2f8f4e' : '#37a05a';
    pen.fillRect(0, TOUCHLINE + stripe * (24 + stripe * 7), WIDTH, HEIGHT);
  }
  pen.strokeStyle = '#ffffffcc';
  pen.lineWidth = 6;
  pen.beginPath();
  pen.ellipse(WIDTH / 2, 880, 340, 110, 0, 0, 2 * Math.PI);
  pen.moveTo(WIDTH / 2, TOUCHLINE);
  pen.lineTo(WIDTH / 2, HEIGHT);
  pen.stroke();
}

function drawPlay(pen: Pen, seconds: number): void {
  for (let player = 0; player < 10; player++) {
    const x = WIDTH / 2 + 560 * Math.sin(player * 2.4 + seconds / 4);
    const y = 690 + player * 34;
    const stride = 7 * Math.sin(seconds * 8 + player);
    pen.fillStyle = '#16202c';
    pen.fillRect(x - 13 + stride, y, 10, 38);
    pen.fillRect(x + 3 - stride, y, 10, 38);
    pen.fillStyle = player % 2 ? '#d1495b' : '#f4f7f9';
    pen.fillRect(x - 18, y - 46, 36, 50);
    disc(pen, player % 3 ? '#e0ac86' : '#7a4b2f', x, y - 60, 14);
  }
  disc(
    pen,
    '#fff',
    WIDTH / 2 + 300 * Math.sin(seconds),
    900 - 130 * Math.abs(Math.cos(seconds * 2)),
    13,
  );
}

/** What the camera sees: an evening match, cropped to fill the canvas. */
export function drawScene(canvas: HTMLCanvasElement): void {
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no drawing surface');
  const seconds = performance.now() / 1000;
  const scale = Math.max(canvas.width / WIDTH, canvas.height / HEIGHT);
  pen.setTransform(
    scale,
    0,
    0,
    scale,
    (canvas.width - WIDTH * scale) / 2,
    (canvas.height - HEIGHT * scale) / 2,
  );
  drawSky(pen);
  drawStand(pen, seconds);
  drawPitch(pen);
  drawPlay(pen, seconds);
}
