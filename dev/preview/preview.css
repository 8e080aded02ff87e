/* Hangul in a notification or a typed turn needs this on a machine with no Korean font. */
@font-face {
  font-family: Pretendard;
  src: url('../../app/assets/fonts/Pretendard-Regular.otf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#e9e9f0, #101020);
  --card: light-dark(#ffffff, #232744);
  --text: light-dark(#2c2c47, #ffffff);
  --secondary-text: light-dark(#64647e, #b0b3c7);
  --border: light-dark(#c8c8d8, #474c70);
  --bezel: light-dark(#16162a, #3a3e5c);
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font-family: Pretendard, sans-serif;
  /* Breaks Korean between words, as the app asks a phone to. */
  word-break: keep-all;
}

#screen {
  position: relative;
  flex: 1;
  overflow: clip;
}

#app,
#launcher {
  position: absolute;
  inset: 0;
  display: flex;
  overflow: clip;
}

#app iframe {
  width: 100%;
  border: 0;
}

#launcher {
  background: linear-gradient(#232744, #101020);

  button {
    display: grid;
    gap: 8px;
    margin: auto;
    border: 0;
    background: none;
    color: white;
    font: inherit;
    cursor: pointer;
  }
}

#notifications {
  position: absolute;
  inset: 10px 10px auto;
  display: grid;
  gap: 8px;

  div {
    display: grid;
    grid-template-columns: 1fr auto;
    padding-left: 46px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--card) url('./orb.svg') 14px center / 36px no-repeat;
    box-shadow: 0 8px 24px rgb(0 0 0 / 25%);
  }

  button {
    display: grid;
    gap: 2px;
    padding: 14px 16px;
    border: 0;
    background: none;
    color: inherit;
    font-family: inherit;
    font-size: 14px;
    text-align: left;
    cursor: pointer;
  }
}

#panel {
  max-height: 30dvh;
  scroll-padding-top: 28px;
  overflow: auto;
  padding: 0 16px;
  border-top: 1px solid var(--border);
  background: var(--card);
  font-size: 13px;
  line-height: 1.4;

  summary {
    position: sticky;
    top: 0;
    background: var(--card);
    font-weight: 600;
    line-height: 28px;
    cursor: pointer;
  }

  dt,
  form label {
    width: 100%;
    font-weight: 600;
  }

  dd,
  summary span {
    margin: 0 0 10px;
    color: var(--secondary-text);
    font-weight: 400;
  }

  form,
  .controls,
  output {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
    margin-bottom: 16px;
  }

  form input,
  button {
    padding: 7px 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    color: inherit;
    font: inherit;
  }

  form input {
    flex: 1 1 200px;
    min-width: 0;
    background: none;
  }

  button {
    background: var(--page);
    cursor: pointer;
  }
}

/* main.ts has the same breakpoint. */
@media (min-width: 800px) {
  body.framed {
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 24px;

    #screen {
      flex: none;
      width: 390px;
      height: min(844px, 100dvh - 44px);
      border: 10px solid var(--bezel);
      border-radius: 36px;
      box-shadow: 0 24px 60px rgb(0 0 0 / 25%);
    }

    #panel {
      width: 310px;
      max-height: 90dvh;
      padding: 10px 18px;
      border: 0;
      border-radius: 16px;
    }
  }
}
