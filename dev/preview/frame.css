body {
  display: flex;
  flex-wrap: wrap;
  gap: 56px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  margin: 0;
  background: #050505;
  color: #fff;
  color-scheme: dark;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: clamp(520px, 100vh - 80px, 810px);
  padding: 16px 0;
  border: 8px solid #2c2c2e;
  border-radius: 40px;
  background: #111;
}
main {
  display: grid;
  gap: 12px;
  width: 320px;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  margin-top: 20px;
  font-size: 18px;
}
p,
output {
  color: #b4b4b8;
  overflow-wrap: anywhere;
}
a {
  padding: 12px;
  border-radius: 10px;
  background: #1c1c1e;
  color: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
a.primary {
  background: #0071e3;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
