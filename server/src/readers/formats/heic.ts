import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import createLibheif from 'libheif-js/libheif-wasm/libheif.js';
import { MAX_HEIC_PIXELS } from '../limits';
import type { PageSize } from '../reading';
import { fromPixels, type Pixels } from './images';
import { type Decoded, pictureFormat } from './picture';

const RGB = 1;
const INTERLEAVED = { channel: 10, rgb: 10, rgba: 11 };

// libheif's C interface: its JavaScript wrapper cannot reach embedded thumbnails.
const wasmBinary = readFileSync(
  createRequire(import.meta.url).resolve('libheif-js/libheif-wasm/libheif.wasm'),
);
const lib = createLibheif({ wasmBinary });
const heap = lib as { HEAPU8: Uint8Array; HEAPU32: Uint32Array };
const error = lib._malloc(12);
const result = lib._malloc(4);
const numberAt = (pointer: number) => heap.HEAPU32[pointer / 4] ?? 0;

/** Takes the result of a call that was given `error` and `result`. */
function checked(): number {
  if (numberAt(error) !== 0) throw new Error('The HEIC picture is damaged or of an unknown sort');
  return numberAt(result);
}

const sizeOf = (handle: number): PageSize => ({
  width: lib._heif_image_handle_get_width(handle),
  height: lib._heif_image_handle_get_height(handle),
});

/** libheif turns and crops the picture itself, so its EXIF orientation must not be applied again. */
function pixelsOf(handle: number): Pixels {
  const channels = lib._heif_image_handle_has_alpha_channel(handle) ? 4 : 3;
  lib._heif_decode_image(error, handle, result, RGB, channels === 4 ? INTERLEAVED.rgba : INTERLEAVED.rgb, 0);
  const image = checked();
  const width = lib._heif_image_get_width(image, INTERLEAVED.channel);
  const height = lib._heif_image_get_height(image, INTERLEAVED.channel);
  const plane = lib._heif_image_get_plane_readonly(image, INTERLEAVED.channel, result);
  const [stride, rowBytes] = [numberAt(result), width * channels];
  const data = Buffer.allocUnsafe(rowBytes * height);
  for (let row = 0; row < height; row++) {
    data.set(heap.HEAPU8.subarray(plane + row * stride, plane + row * stride + rowBytes), row * rowBytes);
  }
  lib._heif_image_release(image);
  return { data, width, height, channels };
}

function thumbnailPixelsOf(handle: number): Pixels {
  if (!lib._heif_image_handle_get_list_of_thumbnail_IDs(handle, result, 1)) {
    throw new Error('The HEIC picture has too many pixels');
  }
  lib._heif_image_handle_get_thumbnail(error, handle, numberAt(result), result);
  const thumbnail = checked();
  const pixels = pixelsOf(thumbnail);
  lib._heif_image_handle_release(thumbnail);
  return pixels;
}

// Nothing is freed after a failure, since a reader that fails is ended.
async function decode(file: Buffer): Promise<Decoded> {
  const bytes = lib._malloc(file.length);
  heap.HEAPU8.set(file, bytes);
  const context = lib._heif_context_alloc();
  lib._heif_context_read_from_memory_without_copy(error, context, bytes, file.length, 0);
  checked();
  lib._heif_context_get_primary_image_handle(error, context, result);
  const primary = checked();
  const size = sizeOf(primary);
  const pixels = size.width * size.height > MAX_HEIC_PIXELS ? thumbnailPixelsOf(primary) : pixelsOf(primary);
  lib._heif_image_handle_release(primary);
  lib._heif_context_free(context);
  lib._free(bytes);
  return { image: fromPixels(pixels), size };
}

export const format = pictureFormat(decode);
