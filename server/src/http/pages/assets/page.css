* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f4f5f7;
  color: #101828;
  font:
    15px/1.5 system-ui,
    'PingFang SC',
    'Noto Sans CJK SC',
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 16px;
  background: #fff;
  border-bottom: 1px solid #e4e7ec;
}
header strong {
  color: #4f46e5;
  font-size: 17px;
}
header a {
  padding: 11px 0 11px 16px;
}
main {
  max-width: 520px;
  margin: 0 auto;
  padding: 16px 16px 32px;
}
h1 {
  margin: 8px 4px 16px;
  font-size: 24px;
  line-height: 1.3;
}
h2 {
  margin: 0 0 12px;
  font-size: 17px;
}
p {
  margin: 0 0 12px;
}
a {
  color: #4f46e5;
  text-decoration: none;
}
section {
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 12px;
  background: #fff;
}
section > :last-child {
  margin-bottom: 0;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px 16px;
  margin: 0 0 16px;
}
dt,
.hint {
  color: #475467;
}
dd {
  margin: 0;
  text-align: right;
}
label {
  display: block;
  margin-bottom: 16px;
  color: #475467;
  font-size: 13px;
  font-weight: 600;
}
/* iOS zooms in on an input whose font is under 16px. */
input,
select,
textarea {
  display: block;
  width: 100%;
  min-height: 44px;
  margin-top: 6px;
  padding: 10px 12px;
  border: 1px solid #d0d5dd;
  border-radius: 10px;
  background: #fff;
  color: #101828;
  font-family: inherit;
  font-size: 16px;
}
label.checkbox {
  display: flex;
  gap: 12px;
  min-height: 44px;
  font-weight: 400;
}
label.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  min-height: 0;
  margin: 0;
  accent-color: #4f46e5;
}
button,
.button {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 12px 16px;
  border: 0;
  border-radius: 10px;
  background: #4f46e5;
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-align: center;
}
button:disabled {
  opacity: 0.5;
}
.secondary {
  margin-top: 12px;
  border: 1px solid #d0d5dd;
  background: #fff;
  color: #101828;
}
.hint {
  font-size: 13px;
  font-weight: 400;
}
.error {
  display: block;
  margin-top: 6px;
  color: #b42318;
  font-size: 13px;
  font-weight: 400;
}
.alert {
  margin-bottom: 16px;
  padding: 12px;
  border-radius: 10px;
  background: #fef3f2;
  color: #b42318;
}
.alert.warning {
  background: #fffaeb;
  color: #b54708;
}
.alert.success {
  background: #ecfdf3;
  color: #067647;
}
.subtitle {
  margin: -12px 4px 16px;
  color: #475467;
}
.multiline {
  white-space: pre-line;
}
[aria-invalid='true'] {
  border-color: #b42318;
}
summary {
  min-height: 44px;
  padding: 11px 0;
  color: #4f46e5;
  cursor: pointer;
}
