import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** The distribution's interpreter, which is the one that `python3-gi` installs into. */
const SYSTEM_PYTHON_PATH = '/usr/bin/python3';
const SCRIPT_PATH = path.join(__dirname, 'print_in_webkit.py');

/** Prints the file at `htmlPath` to `pdfPath` with WebKitGTK, which shares iOS's layout engine. */
export async function printInWebKit(htmlPath: string, pdfPath: string): Promise<void> {
  await promisify(execFile)(
    'xvfb-run',
    ['--auto-servernum', SYSTEM_PYTHON_PATH, SCRIPT_PATH, htmlPath, pdfPath],
    // The script selects the file printer by its untranslated name.
    { env: { ...process.env, GTK_PRINT_BACKENDS: 'file', LC_ALL: 'C.UTF-8' } },
  );
}
