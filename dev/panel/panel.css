aside {
  --line: light-dark(#d5d2ca, #45454b);
  --ground: light-dark(#fff, #18181b);
  color: light-dark(#1c1c1f, #ececee);
  font:
    14px/20px system-ui,
    sans-serif;
}

.panel,
.opened-page {
  position: fixed;
  inset: var(--panel-box);
  overflow-y: auto;
  padding: 20px;
  border-radius: var(--corner);
}
.panel {
  background: var(--ground);
}
.opened-page {
  display: grid;
  align-content: center;
  background: #0009;
}
.opened-page section {
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: var(--ground);
}

aside :is(h2, h3, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}
aside h2 {
  padding: 8px 0 12px;
  font-size: 18px;
}
aside :is(h3, small) {
  color: light-dark(#625b4d, #aba8a2);
  font-size: 12px;
}
aside section {
  display: grid;
  gap: 8px;
  padding: 12px 0;
  border-top: 1px solid var(--line);
}
aside label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 26px;
}
aside input {
  margin: 0;
  accent-color: #d4af37;
}
aside :is(button, select) {
  flex: 1;
  min-height: 34px;
  padding: 0 8px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: light-dark(#f5f3ee, #2a2a2e);
  color: inherit;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}
aside button::first-letter {
  text-transform: uppercase;
}
aside button:disabled {
  opacity: 0.5;
  cursor: default;
}
aside :is(.main, [aria-pressed='true']) {
  border-color: #d4af37;
  background: #d4af37;
  color: #0b0b0d;
  font-weight: 600;
}

.buttons,
.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.two-columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px 12px;
}
.clock {
  font-size: 24px;
  font-variant-numeric: tabular-nums;
}
aside .notification {
  display: grid;
  padding: 8px 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
}

aside .handle {
  position: fixed;
  z-index: 1;
  top: 0;
  left: calc(50% - 32px);
  width: 64px;
  min-height: 24px;
  border-top: 0;
  border-radius: 0 0 12px 12px;
  font-size: 12px;
}

@media (width >= 900px) {
  .handle {
    display: none;
  }
}
@media (width < 900px) {
  [data-unfolded='false'] .panel {
    display: none;
  }
}
