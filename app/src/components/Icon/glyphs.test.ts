import { readFileSync } from 'node:fs';
import glyphs from './glyphs.json';

it('has the code point that the font defines for each name', () => {
    const css = readFileSync(require.resolve('@mdi/font/css/materialdesignicons.css'), 'utf8');
    const rules = css.matchAll(/\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g);

    const codePoints = Object.fromEntries(
        [...rules].map(([, name, hex]) => [name, parseInt(hex, 16)]),
    );

    expect(codePoints).toMatchObject(glyphs);
});
