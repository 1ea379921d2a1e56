const LONGEST_NUMBER = 24;
const [SPACE, MINUS, ZERO] = [32, 45, 48];

/** Builds a file as bytes: joining millions of numbers as strings costs several times as much. */
export function createByteWriter(chunkBytes = 1 << 19) {
  const chunks: Uint8Array[] = [];
  const buffer = new Uint8Array(chunkBytes + LONGEST_NUMBER);
  let flushed = 0;
  let at = 0;

  function flush() {
    chunks.push(buffer.slice(0, at));
    flushed += at;
    at = 0;
  }

  function bytes(data: Uint8Array) {
    for (let done = 0; done < data.length;) {
      if (at >= chunkBytes) flush();
      const part = data.subarray(done, done + chunkBytes - at);
      buffer.set(part, at);
      at += part.length;
      done += part.length;
    }
  }

  return {
    bytes,
    length: () => flushed + at,

    /** As UTF-8. */
    text(text: string) {
      for (let i = 0; i < text.length; i++) {
        const code = text.charCodeAt(i);
        if (code > 127) return bytes(new TextEncoder().encode(text.slice(i)));
        if (at >= chunkBytes) flush();
        buffer[at++] = code;
      }
    },

    /** Followed by a space. */
    integer(value: number) {
      if (at >= chunkBytes) flush();
      if (value < 0) buffer[at++] = MINUS;
      let rest = value < 0 ? -value : value;
      const end = at + (rest < 10 ? 1 : rest < 100 ? 2 : rest < 1000 ? 3 : `${rest}`.length);
      for (let i = end - 1; i >= at; i--) {
        const digit = rest % 10;
        buffer[i] = ZERO + digit;
        rest = (rest - digit) / 10;
      }
      buffer[end] = SPACE;
      at = end + 1;
    },

    finish() {
      flush();
      return chunks;
    },
  };
}

export type ByteWriter = ReturnType<typeof createByteWriter>;

/** Numbers with spaces between them, to seven figures and never with an exponent, which PDF lacks. */
export const decimals = (...values: number[]) =>
  values
    .map((value) =>
      Number(value.toPrecision(7))
        .toFixed(10)
        .replace(/\.?0+$/, ''),
    )
    .join(' ');
