body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 16px;
  background: #26272d;
  color: #fff;
  color-scheme: dark;
  font:
    14px Nunito-SemiBold,
    sans-serif;
}
#phone {
  border: 0;
  border-radius: 40px;
  background: #050505;
  box-shadow: 0 0 0 1px #ffffff24;
}
#panel {
  width: 340px;
}
h1 {
  margin: 4px 0 12px;
  font:
    22px Nunito-Black,
    sans-serif;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 0 0 12px;
  padding: 10px 12px 12px;
  border: 1px solid #ffffff24;
  border-radius: 14px;
}
legend {
  padding: 0 4px;
  color: #b8b8b8;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
button,
select {
  padding: 7px 12px;
  border: 0;
  border-radius: 999px;
  background: #3b3d4a;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: #c91d24;
}
button:disabled {
  opacity: 0.4;
}
p {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}
