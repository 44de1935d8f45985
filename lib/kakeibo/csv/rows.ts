import Papa from 'papaparse';

export type CsvRow = {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
};

type SplitResult = { ok: true; rows: CsvRow[] } | { ok: false; malformedLine: number };

const CHUNK_LENGTH = 128 * 1024;

/** Parses the first rows only, to evaluate `delimiter`. */
export function sampleRows(text: string, delimiter: string, rowCount: number): string[][] {
  const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
    delimiter,
    preview: rowCount,
  });
  return data.map((cells) => cells.map((cell) => cell.trim()));
}

/** LF also splits CRLF and mixed files, because trimming a cell removes the CR. */
function detectNewline(text: string, delimiter: string): '\r' | '\n' {
  const { meta } = Papa.parse(text.slice(0, CHUNK_LENGTH), { delimiter, preview: 1 });
  return meta.linebreak === '\r' ? '\r' : '\n';
}

function countLines(cells: string[], newline: string): number {
  return cells.reduce(
    (count, cell) => (cell.includes(newline) ? count + cell.split(newline).length - 1 : count),
    1,
  );
}

/** Returns the non-empty rows with trimmed cells, yielding to the event loop between chunks. */
export function splitRows(text: string, delimiter: string): Promise<SplitResult> {
  const newline = detectNewline(text, delimiter);
  const rows: CsvRow[] = [];
  let line = 1;

  return new Promise((resolve) => {
    function readChunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      parser.pause();
      for (const [rowIndex, rawCells] of data.entries()) {
        // A stray quote merges the following rows into one field, so none of them is reliable.
        if (errors[0]?.row === rowIndex) return resolve({ ok: false, malformedLine: line });
        const cells = rawCells.map((cell) => cell.trim());
        if (cells.some((cell) => cell !== '')) rows.push({ line, cells });
        line += countLines(rawCells, newline);
      }
      setTimeout(() => parser.resume(), 0);
    }

    // Not inline, because the typings omit `chunk` for string input.
    const config = {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk: readChunk,
      complete: () => resolve({ ok: true, rows }),
    };
    Papa.parse<string[]>(text, config);
  });
}
