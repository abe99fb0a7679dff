export type Size = Record<"width" | "height", number>;

export interface ResizedPicture {
    toJpeg(quality: number): Promise<Uint8Array>;
    release(): void;
}

/** Upright, and without the camera's data. */
export interface DecodedPicture extends Size {
    resized(size: Size): Promise<ResizedPicture>;
    release(): void;
}
