body {
  margin: 0;
  background: #151c2c;
  color: #f8fafc;
  color-scheme: dark;
  font:
    16px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 640px;
  margin: 0 auto;
  padding: 32px 20px;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  font-size: 18px;
}
ol {
  display: grid;
  gap: 12px;
  margin-top: 24px;
  padding: 0;
}
li {
  display: grid;
  gap: 8px;
  padding: 20px;
  border: 1px solid #2a3550;
  border-radius: 20px;
  background: #1a2236;
}
li > :empty {
  display: none;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
}
time {
  margin-left: auto;
  font-size: 13px;
}
#status,
time,
.text {
  color: #94a3b8;
}
.text {
  white-space: pre-wrap;
}
.channel {
  padding: 2px 10px;
  border-radius: 16px;
  background: #222d44;
  font-size: 13px;
}
.code {
  justify-self: start;
  color: #38bdf8;
  font:
    700 32px ui-monospace,
    monospace;
  letter-spacing: 0.15em;
  user-select: all;
}
