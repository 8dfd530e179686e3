<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="전역하는 날까지 함께 세는 수첩" />
    <title>마중</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-32.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        z-index: 1;
        padding: 34px 16px;
        background: var(--page);
        color: var(--text);
        font: 600 22px/30px monospace;
      }
      #splash > * {
        display: none;
        max-width: 640px;
        margin: auto;
      }
      #splash.counting > * {
        display: block;
      }
      #splash.waiting::before {
        content: '마중';
        display: grid;
        place-content: center;
        height: 100%;
        font: 26px serif;
      }
      #splash .name {
        font: 26px/34px serif;
        margin-bottom: 16px;
      }
      #splash .card {
        padding: 16px;
        border: 1px solid var(--accent);
        background: var(--card);
      }
      #splash .label {
        font: 600 13px/22px sans-serif;
        color: var(--accent);
      }
      #splash .count {
        font-size: 56px;
        line-height: 62px;
        color: var(--accent);
      }
    </style>
  </head>
  <body>
    <noscript>마중을 쓰려면 JavaScript를 켜 주세요. Majung needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="splash">
      <p class="name"></p>
      <div class="card">
        <p class="label"></p>
        <p></p>
        <p class="count" elementtiming="countdown"></p>
        <p></p>
      </div>
    </div>
  </body>
</html>
