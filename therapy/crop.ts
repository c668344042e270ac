import { clamp } from "es-toolkit/math/clamp";

export interface Size {
  width: number;
  height: number;
}

/** A square within a photo, in whole pixels. */
export interface Crop {
  x: number;
  y: number;
  side: number;
}

export const CROP_MOVES = ["zoomOut", "up", "zoomIn", "left", "down", "right"] as const;
export type CropMove = (typeof CROP_MOVES)[number];

const LARGEST_SAVED_SIDE = 1024;
const MOST_ZOOM = 4;
const ZOOM_STEP = 1.25;
const MOVE_STEP = 0.15;

const EFFECTS: Record<CropMove, { across?: number; down?: number; scale?: number }> = {
  left: { across: -MOVE_STEP },
  right: { across: MOVE_STEP },
  up: { down: -MOVE_STEP },
  down: { down: MOVE_STEP },
  zoomIn: { scale: 1 / ZOOM_STEP },
  zoomOut: { scale: ZOOM_STEP },
};

function squareAround(
  { width, height }: Size,
  centreX: number,
  centreY: number,
  wanted: number
): Crop {
  const largest = Math.min(width, height);
  const side = clamp(Math.round(wanted), Math.ceil(largest / MOST_ZOOM), largest);
  return {
    x: clamp(Math.round(centreX - side / 2), 0, width - side),
    y: clamp(Math.round(centreY - side / 2), 0, height - side),
    side,
  };
}

export const centreCrop = (photo: Size): Crop =>
  squareAround(photo, photo.width / 2, photo.height / 2, Infinity);

export function moveCrop(photo: Size, { x, y, side }: Crop, move: CropMove): Crop {
  const { across = 0, down = 0, scale = 1 } = EFFECTS[move];
  return squareAround(photo, x + side * (0.5 + across), y + side * (0.5 + down), side * scale);
}

export const savedSide = ({ side }: Crop): number => Math.min(side, LARGEST_SAVED_SIDE);
