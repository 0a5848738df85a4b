export const LANDSCAPE = { width: 800, height: 600 };

// Sky, far hills and near hills.
const PALETTES = [
  ["#F2B27B", "#7C6BA8", "#37355C"],
  ["#A9D3E8", "#5E97AE", "#2E5A66"],
  ["#F6D9A6", "#C98B6B", "#6B4A4A"],
  ["#C9E4D2", "#6FA58A", "#2F5D50"],
  ["#F3C1CB", "#A9789E", "#4E3B63"],
  ["#2B3560", "#44508A", "#161B38"],
  ["#DCE6F2", "#93A7C4", "#4A5D7E"],
];

/** JPEG blobs of hills under a sun, painted on a browser's canvas. */
export const paintLandscapes = () => Promise.all(PALETTES.map(paint));

/** One of endlessly many, chosen by a number from 0 up to 1. */
export function paintLandscape(choice) {
  const index = choice * PALETTES.length;
  return paint(PALETTES[Math.floor(index)], index);
}

function paint([sky, ...hills], index) {
  const { width, height } = LANDSCAPE;
  const canvas = new OffscreenCanvas(width, height);
  const brush = canvas.getContext("2d");
  brush.fillStyle = sky;
  brush.fillRect(0, 0, width, height);
  brush.fillStyle = "#FFFFFF99";
  brush.arc(220 + index * 60, 170, 62, 0, 2 * Math.PI);
  brush.fill();

  hills.forEach((color, nearness) => {
    brush.fillStyle = color;
    brush.beginPath();
    brush.moveTo(0, height);
    for (let x = 0; x <= width; x += 8) {
      brush.lineTo(x, 350 + 110 * nearness + 48 * Math.sin(x / 115 + index + 2.2 * nearness));
    }
    brush.lineTo(width, height);
    brush.fill();
  });
  return canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 });
}
