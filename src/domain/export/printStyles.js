// Sizes here must agree with the estimates in eventPages.js.
export const PRINT_STYLES = `
@page { margin: 0.5in; }
body { margin: 0; color: black; font: 11px/14px Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0 0 10px; font-size: 22px; line-height: 26px; }
h2 { margin: 16px 0 6px; padding-bottom: 3px; border-bottom: 1.5px solid black; font-size: 13px; }
h2 small { float: right; font-weight: normal; }
p { margin: 4px 0; }
header { display: flex; align-items: flex-start; }
.summary { flex: 1; padding-right: 16px; }
.patient-label { width: 270px; height: 130px; margin-right: 2px; padding: 6px; border: 1px solid black; }
.field { display: flex; padding: 2px 0; }
.field span { flex: 0 0 120px; padding-right: 6px; }
.stats { display: flex; flex-wrap: wrap; margin-bottom: 6px; }
.stats .field { width: 33%; }
.unbroken, tr { page-break-inside: avoid; }
svg { display: block; width: 100%; font-weight: bold; }
.signature { display: flex; margin-top: 36px; }
.signature span { flex: 1; margin-right: 16px; padding-top: 3px; border-top: 1px solid black; }
.event-page { page-break-before: always; }
.event-page h2 { margin-top: 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3px 6px 3px 0; border-bottom: 0.5px solid black; text-align: left; vertical-align: top; }
th:nth-child(1) { width: 9%; }
th:nth-child(2) { width: 12%; }
th:nth-child(3) { width: 25%; }
td div { white-space: pre-wrap; }
`;
