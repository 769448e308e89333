/** An upright 8-bit greyscale picture, row by row with no padding. */
export type LumaFrame = {width: number; height: number; pixels: Uint8Array};
