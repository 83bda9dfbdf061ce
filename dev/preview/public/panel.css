body {
  margin: 0;
  background: #e9ebef;
  color: #101828;
  font:
    13px/1.45 system-ui,
    sans-serif;
}

main {
  display: flex;
  justify-content: safe center;
  gap: 24px;
  box-sizing: border-box;
  height: 100vh;
  padding: 16px 24px;
}

iframe {
  flex: none;
  max-height: 844px;
  border: 8px solid #101828;
  border-radius: 28px;
  background: #f4f5f7;
}

aside {
  flex: 0 1 760px;
  min-width: 320px;
  overflow-y: auto;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  column-gap: 12px;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: white;
  break-inside: avoid;
  overflow-wrap: anywhere;
}

h1 {
  margin: 0 0 12px;
  font-size: 17px;
}

h2,
h3,
p,
ul {
  margin: 0;
}

h2 {
  font-size: 15px;
}

h3,
small {
  color: #475467;
  font-size: 12px;
  font-weight: normal;
}

ul {
  max-height: 200px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 6px 0;
  border-top: 1px solid #eaecf0;
}

li > :not(:first-child) {
  flex: none;
}

small {
  display: block;
}

code {
  font-size: 15px;
  font-weight: bold;
  user-select: all;
}

button,
select,
input:not([type='radio'], [type='checkbox']) {
  padding: 5px 10px;
  border: 1px solid #d0d5dd;
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}

input {
  accent-color: #4f46e5;
}

input[type='text'] {
  flex: 1 1 100%;
}

button {
  text-align: left;
}

button:disabled {
  opacity: 0.5;
}

button:enabled:hover {
  border-color: #4f46e5;
  cursor: pointer;
}

label {
  display: inline-flex;
  align-items: center;
  gap: 4px;
}

label input {
  margin: 0;
}

.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 10px;
}

.logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

[role='alert'] {
  color: #b42318;
}

[role='status'] {
  color: #067647;
}
