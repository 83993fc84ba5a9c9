:root {
  color-scheme: light dark;
  --phone-box: 0;
  --panel-box: 0;
  --corner: 0;
}

@media (min-width: 900px) {
  :root {
    --margin: max(16px, 50vh - 440px);
    --phone-box: var(--margin) calc(50vw + 16px) var(--margin) calc(50vw - 428px);
    --panel-box: var(--margin) calc(50vw - 428px) var(--margin) calc(50vw + 16px);
    --corner: 24px;
  }
}

/* A dialog is added to the body, so its box gets the phone's place. The transform keeps it inside. */
.phone,
body > div:has([aria-modal]) {
  position: fixed;
  inset: var(--phone-box);
  display: flex;
  overflow: hidden;
  border-radius: var(--corner);
  transform: translateZ(0);
}

.phone {
  box-shadow: 0 0 0 6px light-dark(#2a2a2e, #45454b);
}
