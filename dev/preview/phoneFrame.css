.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  color-scheme: light dark;
  background: light-dark(#e6ded5, #2e2621);
  color: light-dark(#1c1512, #f6f0e9);
  font: 14px/20px PlusJakartaSans-Regular;
}

.preview-phone {
  position: relative;
  padding: 9px;
  border-radius: 54px;
  background: #0b0908;
  box-shadow: 0 24px 60px rgb(28 21 18 / 30%);
}

.preview-phone iframe {
  width: 390px;
  height: min(844px, 100vh - 42px);
  border-radius: 45px;
}

/* The camera cutout and the home indicator. */
.preview-phone::before,
.preview-phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

.preview-phone::before {
  top: 19px;
  width: 108px;
  height: 30px;
  background: #0b0908;
}

.preview-phone::after {
  bottom: 17px;
  width: 134px;
  height: 5px;
  background: #857970;
}

.preview-panel {
  display: grid;
  gap: 10px;
  width: 270px;
}

.preview-panel h1 {
  color: light-dark(#b04e24, #ee9268);
  font: 36px/42px Fraunces-Bold;
}

.preview-panel h2 {
  margin-top: 16px;
  font: 19px/25px Fraunces-Bold;
}

.preview-panel .preview-control {
  padding: 12px 16px;
  border-radius: 16px;
  background: light-dark(#faf7f2, #17120f);
  text-align: left;
  cursor: pointer;
}

.preview-panel .preview-control:hover {
  background: light-dark(#fff0e8, #3a2419);
}

.preview-control strong {
  display: block;
  font: 15px/21px PlusJakartaSans-SemiBold;
}

.preview-control span {
  color: light-dark(#6e635c, #b5aaa1);
  font-size: 13px;
}

.preview-control input {
  float: right;
  width: 36px;
  height: 20px;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #fff 7.5px, transparent 8px) left / 20px no-repeat #8f847c;
  cursor: pointer;
}

.preview-control input:checked {
  background-color: #b04e24;
  background-position: right;
}
