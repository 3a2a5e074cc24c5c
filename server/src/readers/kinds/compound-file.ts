import type { FileHandle } from 'node:fs/promises';

const HEADER_BYTES = 512;
const ENTRY_BYTES = 128;
const FAT_SECTORS_IN_HEADER = 109;
/** Numbers from here up mark an end, and name no sector or entry. */
const FIRST_MARK = 0xfffffffa;
const MAX_DIRECTORY_SECTORS = 2048;
const STREAM = 2;

export async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

const numberAt = (bytes: Buffer, offset: number) =>
  offset + 4 <= bytes.length ? bytes.readUInt32LE(offset) : FIRST_MARK;

async function readDirectory(file: FileHandle): Promise<Buffer> {
  const header = await readAt(file, 0, HEADER_BYTES);
  const sectorBytes = header[0x1e] === 12 ? 4096 : 512;
  const perSector = sectorBytes / 4;
  const read = (sector: number) => readAt(file, (sector + 1) * sectorBytes, sectorBytes);
  const { size } = await file.stat();
  const exists = (sector: number) => (sector + 1) * sectorBytes < size;

  async function fatSector(index: number): Promise<number> {
    if (index < FAT_SECTORS_IN_HEADER) return numberAt(header, 0x4c + index * 4);
    let list = await read(numberAt(header, 0x44));
    let left = index - FAT_SECTORS_IN_HEADER;
    for (; left >= perSector - 1; left -= perSector - 1) list = await read(numberAt(list, sectorBytes - 4));
    return numberAt(list, left * 4);
  }

  const sectors = new Map<number, Buffer>();
  let sector = numberAt(header, 0x30);
  while (exists(sector) && !sectors.has(sector) && sectors.size < MAX_DIRECTORY_SECTORS) {
    sectors.set(sector, await read(sector));
    const fat = await read(await fatSector(Math.floor(sector / perSector)));
    sector = numberAt(fat, (sector % perSector) * 4);
  }
  return Buffer.concat([...sectors.values()]);
}

/**
 * The streams at the top of a compound file (MS-CFB), in lower case. Those of embedded objects lie deeper.
 * The `cfb` package would need the whole file in memory; this reads the directory alone.
 */
export async function rootStreamNames(file: FileHandle): Promise<Set<string>> {
  const directory = await readDirectory(file);
  const names = new Set<string>();
  const siblings = new Set([numberAt(directory, 0x4c)]);
  for (const id of siblings) {
    const entry = directory.subarray(id * ENTRY_BYTES, (id + 1) * ENTRY_BYTES);
    if (entry.length < ENTRY_BYTES) continue;
    const [name = ''] = entry.toString('utf16le', 0, 64).split('\0');
    if (entry[0x42] === STREAM) names.add(name.toLowerCase());
    siblings.add(numberAt(entry, 0x44)).add(numberAt(entry, 0x48));
  }
  return names;
}
