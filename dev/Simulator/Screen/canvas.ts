import { Buffer } from "buffer";
import { encode } from "jpeg-js";

const JPEG_QUALITY = 80;

// jpeg-js returns its result in the global Buffer, which browsers and Hermes lack.
globalThis.Buffer ??= Buffer;

export type Rectangle = { x: number; y: number; width: number; height: number };

/** A rounded rectangle in dp. `color` is 0xRRGGBB. */
export type Shape = Rectangle & { color: number; radius?: number };

export function containsPoint({ x, y, width, height }: Rectangle, pointX: number, pointY: number): boolean {
  return pointX >= x && pointX < x + width && pointY >= y && pointY < y + height;
}

type Bitmap = { width: number; height: number; data: Uint8Array };

function fillShape({ width, height, data }: Bitmap, shape: Shape, scale: number): void {
  const [left, top] = [Math.round(shape.x * scale), Math.round(shape.y * scale)];
  const [right, bottom] = [Math.round((shape.x + shape.width) * scale), Math.round((shape.y + shape.height) * scale)];
  const radius = Math.min((shape.radius ?? 0) * scale, (right - left) / 2, (bottom - top) / 2);
  const channels = [shape.color >> 16, (shape.color >> 8) & 0xff, shape.color & 0xff];
  for (let y = Math.max(top, 0); y < Math.min(bottom, height); y++) {
    const cornerY = Math.max(top + radius - y - 0.5, y + 0.5 - bottom + radius, 0);
    for (let x = Math.max(left, 0); x < Math.min(right, width); x++) {
      const cornerX = Math.max(left + radius - x - 0.5, x + 0.5 - right + radius, 0);
      const isInCorner = cornerX > 0 && cornerY > 0;
      const coverage = isInCorner ? Math.min(Math.max(radius - Math.hypot(cornerX, cornerY) + 0.5, 0), 1) : 1;
      for (let channel = 0, index = (y * width + x) * 4; channel < 3; channel++, index++) {
        data[index] = Number(channels[channel]) * coverage + Number(data[index]) * (1 - coverage);
      }
    }
  }
}

/** Draws `shapes` in order at `scale` pixels to a dp, and returns the JPEG image in base64. */
export function renderJpeg(shapes: Shape[], width: number, height: number, scale: number): string {
  const bitmap = { width, height, data: new Uint8Array(width * height * 4) };
  for (const shape of shapes) fillShape(bitmap, shape, scale);
  return encode(bitmap, JPEG_QUALITY).data.toString("base64");
}
