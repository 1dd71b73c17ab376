:root { color-scheme: light dark;
  --background: light-dark(#f4f8fc, #0f172a); --surface: light-dark(#ffffff, #1e293b); --border: light-dark(#dfe7f0, #334155);
  --text: light-dark(#0f1f33, #f1f5f9); --muted: light-dark(#55657a, #a9b7ca); --primary: light-dark(#0a62d0, #6db8ff); --primary-tint: light-dark(#e4f0fe, #16335a); }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { display: flex; flex-direction: column; height: 100dvh; background: var(--background); color: var(--text); font: 15px/1.4 Nunito, ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere; }
a { color: inherit; text-decoration: none; }
header { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; justify-content: space-between; padding: 20px 28px; border-radius: 0 0 28px 28px; background: linear-gradient(120deg, #0a62d0, #007f78); color: white; }
input { width: 280px; height: 44px; padding: 0 18px; border: 0; border-radius: 22px; background: var(--surface); font: inherit; }
main { display: grid; flex: 1; grid-template: minmax(0, 1fr) / 380px 1fr; gap: 16px; min-height: 0; padding: 20px; }
main.empty { grid-template: none; place-content: center; gap: 4px; text-align: center; }
nav, article { overflow: auto; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
nav a { display: grid; grid-template-columns: 1fr auto; gap: 2px 12px; padding: 12px 16px; border-bottom: 1px solid var(--border); }
nav a:hover, nav a[aria-current] { background: var(--primary-tint); }
nav strong, .recipient { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.recipient, time, dt, .empty p { color: var(--muted); }
.badge { place-self: center end; color: var(--primary); font-size: 12px; font-weight: 800; }
article { display: flex; flex-direction: column; }
.headers { padding: 20px; border-bottom: 1px solid var(--border); }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 2px 12px; margin: 8px 0 4px; }
.button { display: inline-block; margin: 8px 4px 0 0; padding: 12px 18px; border-radius: 22px; background: var(--primary-tint); color: var(--primary); font-weight: 700; }
.button.primary { background: var(--primary); color: var(--surface); }
iframe { flex: 1; min-height: 420px; border: 0; background: white; }
@media (max-width: 800px) { main { grid-template: 160px minmax(0, 1fr) / 1fr; padding: 12px; } }
