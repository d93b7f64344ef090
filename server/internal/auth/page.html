<!doctype html>
<html lang="{{.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>{{.Text .Title}} · Growbench</title>
<style>
  * { box-sizing: border-box; }
  body { margin: 0; color: #070707; background: #fff; font: 16px/1.4 Inter, system-ui, sans-serif; }
  header { padding: 40px 20px 32px; border-radius: 0 0 40px 40px; background: linear-gradient(160deg, #008373, #066B52); color: #fff; text-align: center; font-size: 24px; font-weight: 700; }
  header svg { display: block; margin: 0 auto 10px; }
  main { max-width: 430px; margin: 0 auto; padding: 12px 20px 32px; }
  h1 { margin: 16px 0 8px; font-size: 24px; }
  p { margin: 8px 0; color: #5B616B; }
  label { display: block; margin: 16px 0 8px; font-size: 14px; font-weight: 600; }
  input, button { width: 100%; min-height: 52px; padding: 0 20px; border: 0; border-radius: 26px; font: inherit; }
  input { background: #F4F4F4; }
  :focus-visible { outline: 2px solid #008373; outline-offset: 2px; }
  button { margin-top: 24px; background: linear-gradient(90deg, #008373, #066B52); color: #fff; font-weight: 600; cursor: pointer; }
  button:active { opacity: .8; }
  a { display: block; margin-top: 8px; padding: 14px; color: #00695C; font-weight: 600; text-align: center; }
  [role=alert] { padding: 14px 16px; border-radius: 16px; background: #FDE9E7; color: #B3261E; }
</style>
</head>
<body>
<header>
  <svg width="72" height="72" viewBox="0 0 100 100" aria-hidden="true">
    <circle cx="50" cy="50" r="50" fill="#fff"/>
    <g fill="#008373" transform="translate(10 10) scale(.8)">
      <path d="M50 50C49 30 60 18 79 18c1 20-10 32-29 32Z"/><path d="M48 54C32 55 22 46 22 31c16-1 26 8 26 23Z"/>
      <rect x="46.500" y="44" width="6" height="22" rx="3"/><rect x="18" y="62" width="64" height="8" rx="4"/>
      <rect x="26" y="66" width="7" height="17" rx="3.500"/><rect x="67" y="66" width="7" height="17" rx="3.500"/>
    </g>
  </svg>
  Growbench
</header>
<main>
  <h1>{{.Text .Title}}</h1>
  {{with .Notice}}<p>{{$.Text .}}</p>{{end}}
  {{with .Error}}<p role="alert">{{$.Text .}}</p>{{end}}
  {{if eq .Form "signIn"}}
  <form method="post">
    <label for="username">{{.Text "username"}}</label>
    <input id="username" name="username" value="{{.Username}}" autocomplete="username" autocapitalize="none" spellcheck="false" required>
    <label for="password">{{.Text "password"}}</label>
    <input id="password" name="password" type="password" autocomplete="current-password" required>
    <button>{{.Text "signIn"}}</button>
  </form>
  <a href="/password/forgot?ui_locales={{.Language}}">{{.Text "forgotTitle"}}</a>
  {{else if eq .Form "forgot"}}
  <form method="post">
    <label for="username">{{.Text "usernameOrEmail"}}</label>
    <input id="username" name="username" value="{{.Username}}" autocomplete="username" autocapitalize="none" spellcheck="false" required>
    <button>{{.Text "sendLink"}}</button>
  </form>
  {{else if eq .Form "reset"}}
  <form method="post">
    <label for="password">{{.Text "newPassword"}}</label>
    <input id="password" name="password" type="password" autocomplete="new-password" minlength="8" required>
    <button>{{.Text "savePassword"}}</button>
  </form>
  {{end}}
</main>
</body>
</html>
