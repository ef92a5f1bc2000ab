import { markup } from './markup.js';

/** One look for every theme, which also prints well in black. `counter` is the CSS counter style of page numbers. */
export const paperStyle = (counter) => markup`<style>
@page {
    size: A4;
    margin: 14mm 15mm 16mm;
    @bottom-right {
        content: counter(page, ${counter}) ' / ' counter(pages, ${counter});
        font: 9pt Mukta, sans-serif;
        color: #57534e;
    }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
    font: 11pt/1.45 Mukta, sans-serif;
    color: #1c1917;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
}
p { white-space: pre-line; }
small, dt, .quiet { color: #57534e; font-size: 10pt; font-weight: 400; }

header { display: flex; gap: 24pt; align-items: baseline; padding-bottom: 9pt; border-bottom: 2pt solid #9a3412; }
.business { flex: 1; }
.business-name { font-size: 20pt; line-height: 1.3; font-weight: 700; color: #9a3412; }
h1 { max-width: 40%; font-size: 17pt; line-height: 1.3; text-align: right; }

.facts { display: flex; gap: 22pt; margin-top: 10pt; }
.facts div { flex: none; }
.facts div:first-child { flex: 1; }
dd { font-weight: 700; }

section { margin-top: 10pt; }
.heading { padding: 3.5pt 10pt; border-radius: 5pt; background: #fff3e2; break-inside: avoid; break-after: avoid; }
h2 { font-size: 13pt; color: #7c2d12; }

table { width: 100%; margin-top: 4pt; border-collapse: collapse; }
tr, table.short { break-inside: avoid; }
th, td { padding: 2.5pt 10pt; vertical-align: baseline; text-align: left; font-weight: 400; }
tr + tr { border-top: 0.5pt solid #e7e5e4; }
.groups th { width: 24%; font-weight: 700; }
.groups ul { display: flex; flex-wrap: wrap; list-style: none; }
.groups li { width: 33.33%; padding: 0 6pt 0 9pt; text-indent: -9pt; }
.groups li::before { content: '•'; display: inline-block; width: 9pt; text-indent: 0; color: #9a3412; }
table + .figures { border-top: 0.5pt solid #a8a29e; }
.figures td { width: 1%; text-align: right; white-space: nowrap; }
.figures small { margin-left: 6pt; }
.figures tr + .strong { border-top: 1pt solid #1c1917; }
.strong th, .strong td { font-size: 13pt; font-weight: 700; }

.note { padding: 4pt 10pt 0; }
.figures + .note { break-before: avoid; }
footer { margin-top: 10pt; text-align: center; color: #9a3412; break-before: avoid; }
</style>`;
