import assert from 'node:assert/strict';

export function assertSays(text, ...parts) {
    for (const part of parts) assert.ok(text.includes(part), `"${part}" is not in:\n${text}`);
}
