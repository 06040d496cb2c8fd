:root {
  --rubric: #9a2a2f;
  --muted: #6a6150;
  --line: #e6dcc3;
}
@page {
  margin: 2cm;
  @bottom-center {
    content: counter(page);
  }
}
body {
  max-width: 58rem;
  margin: 2rem auto;
  padding: 0 1rem;
  color: #1f1b14;
  font:
    12pt/1.4 'EB Garamond',
    Palatino,
    Georgia,
    serif;
}
@media screen {
  body {
    background: #faf6ec;
    font-size: 14pt;
  }
}
@media print {
  nav {
    display: none;
  }
}
h1,
h2 {
  font-weight: normal;
  break-after: avoid;
}
h1 {
  text-align: center;
}
h2 {
  margin: 1.6rem 0 0.3rem;
  border-bottom: 1px solid var(--line);
  color: var(--rubric);
}
.key {
  color: var(--muted);
  font: 9pt/1.8 monospace;
}
a {
  color: inherit;
  text-decoration-color: #b8923f;
}
ul {
  margin: 0;
  padding: 0;
  columns: 17rem;
  list-style: none;
}
li {
  padding: 0.1em 0 0.1em 1em;
  text-indent: -1em;
}
li,
tr {
  break-inside: avoid;
}
table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
td {
  padding: 0.2em 1rem 0.2em 0;
  vertical-align: top;
  white-space: pre-line;
}
td + td {
  padding: 0.2em 0 0.2em 1rem;
  border-left: 1px solid var(--line);
}
b {
  color: var(--rubric);
  font-weight: normal;
}
.heading {
  font-size: 1.25em;
}
.heading,
.subheading,
.posture {
  font-variant: small-caps;
}
.rubric,
.citation {
  color: var(--rubric);
  font-size: 0.9em;
  font-style: italic;
}
.posture {
  color: var(--muted);
  text-align: center;
}
