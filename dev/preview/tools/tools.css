#preview-tools {
  position: absolute;
  z-index: 1;
  top: 0;
  left: 50%;
  display: grid;
  justify-items: center;
  width: max-content;
  max-width: 260px;
  transform: translateX(-50%);
  color: #b3a894;
  font:
    13px/1.4 'Bricolage Grotesque',
    sans-serif;
}
#preview-tools details {
  padding: 0 12px;
  border-radius: 0 0 10px 10px;
  background: #1e1a15;
}
#preview-tools details[open] {
  padding: 12px;
  box-shadow: 0 0 0 1px rgb(255 240 214 / 20%);
}
#preview-tools summary {
  font-size: 10px;
  font-weight: 600;
  cursor: pointer;
}
#preview-tools details[open] summary {
  color: #f4efe6;
  font-size: 15px;
}
#preview-tools label {
  display: block;
  margin-top: 16px;
}
#preview-tools :is(button, select) {
  display: block;
  width: 100%;
  min-height: 40px;
  margin-top: 8px;
  padding: 0 12px;
  border: 1px solid rgb(255 240 214 / 20%);
  border-radius: 11px;
  background: #12100d;
  color: #f4efe6;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
#preview-tools button:disabled {
  opacity: 0.5;
}

@media (min-width: 980px) {
  #preview-tools {
    left: calc(100% + 24px);
    gap: 12px;
    justify-items: stretch;
    transform: none;
  }
  #preview-tools details {
    border-radius: 17px;
  }
}
