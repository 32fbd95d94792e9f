/* The color variables are the app's theme tokens, set by SimulatorPanel. */

:root {
  color-scheme: light dark;
  background: light-dark(#d6dae5, #1c2233);
}

.panel {
  position: fixed;
  inset: 0 0 0 454px;
  box-sizing: border-box;
  padding: 20px;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 12px;
  overflow: auto;
  background: var(--background);
  color: var(--text);
  font: 14px/1.35 AtkinsonHyperlegibleNext-Medium;

  h2,
  h3 {
    margin: 0;
    flex-basis: 100%;
    font: 15px AtkinsonHyperlegibleNext-ExtraBold;
  }
  h2 {
    flex-basis: auto;
    font-size: 22px;
  }
  p {
    margin: 0;
    flex-basis: 100%;
  }
  p,
  small,
  ::placeholder {
    color: var(--textSecondary);
  }

  .column {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }

  section {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 8px;
    padding: 12px 14px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);
  }

  form,
  .buttons {
    flex-basis: 100%;
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 8px;
    margin: 0;
    padding: 0;
    border: 0;
  }

  button,
  select,
  input[type='text'] {
    box-sizing: border-box;
    height: 32px;
    padding: 0 10px;
    border-radius: 10px;
    font: inherit;
  }

  button {
    border: 0;
    background: var(--primaryTint);
    color: var(--primary);
    font-family: AtkinsonHyperlegibleNext-Bold;
    cursor: pointer;
    &:active,
    &:disabled {
      opacity: 0.5;
    }
  }

  select,
  input[type='text'] {
    width: 100%;
    border: 1px solid var(--outline);
    background: var(--card);
    color: var(--text);
  }

  .field {
    flex: 1 1 130px;
    color: var(--textSecondary);
  }

  .checkbox {
    display: flex;
    align-items: center;
    gap: 2px;
    min-height: 28px;
    margin-right: 6px;
    accent-color: var(--primary);
  }

  .log {
    flex-basis: 100%;
    height: 300px;
    overflow: auto;
    overflow-wrap: anywhere;
    div {
      padding: 6px 0;
      border-top: 1px solid var(--border);
    }
    small {
      display: block;
    }
  }
}
