import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byEventTime } from './sorting.js';

test('a function with no time takes its place in the day from its name, in either language', () => {
    for (const [breakfast, tea, dinner] of [
        ['Breakfast', 'High tea', 'Reception'],
        ['सकाळचा चहा-नाश्ता', 'चहापान', 'रात्रीचे जेवण'],
    ]) {
        const day = [breakfast, 'Wedding', tea, dinner, 'Team outing'].map((function_name, at) => ({
            id: String(9 - at),
            event_date: '2027-05-09',
            start_time: function_name === 'Wedding' ? '12:35' : null,
            function_name,
        }));
        assert.deepEqual([...day].reverse().sort(byEventTime), day);
    }
});
