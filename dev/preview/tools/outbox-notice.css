#preview-tools .outbox-notice {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 40px;
  padding: 6px 0 6px 12px;
  border-radius: 0 0 12px 12px;
  background: #f4efe6;
  color: #241705;
}
#preview-tools .outbox-notice span {
  overflow: hidden;
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
#preview-tools .outbox-notice code {
  font:
    700 20px/1.3 'Martian Mono',
    monospace;
  user-select: all;
}
#preview-tools .outbox-notice button {
  grid-area: 1 / 2 / 3;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font-size: 20px;
}

@media (min-width: 980px) {
  #preview-tools .outbox-notice {
    border-radius: 17px;
  }
}
