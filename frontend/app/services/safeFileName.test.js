import assert from 'node:assert/strict';
import { test } from 'node:test';
import { safeFileName } from './safeFileName.js';

test('a file name keeps its words and extension, and loses what a file system reads', () => {
    assert.equal(safeFileName('कोटेशन श्री. पाटील B-7K2.pdf'), 'कोटेशन श्री पाटील B-7K2.pdf');
    assert.equal(safeFileName('../a/b:*?"<c>%#\n.csv'), 'a b c.csv');
    assert.equal(safeFileName('...pdf'), '_.pdf');
});

test('a long Marathi name fits in 255 bytes', () => {
    const name = safeFileName(`${'क्ष'.repeat(200)}.pdf`);
    assert.ok(new TextEncoder().encode(name).length <= 255 && name.endsWith('.pdf'));
});
