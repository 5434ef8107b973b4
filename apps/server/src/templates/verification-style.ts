import { markup } from './html';

/** The app's colours and shapes. The page loads nothing else, so it uses the system's font. */
export const VERIFICATION_STYLE = markup`<style>
:root { color-scheme: light dark; --page: #F4F4F5; --card: #FFFFFF; --sunken: #F4F4F5; --line: #E4E4E7; --outline: #71717A; --ink: #09090B; --muted: #52525B; --brand: #047857; --brand-tint: #ECFDF5; --danger: #BE123C; --danger-tint: #FFF1F2; --warning: #92400E; --warning-tint: #FFFBEB }
@media (prefers-color-scheme: dark) {
  :root { --page: #09090B; --card: #18181B; --sunken: #27272A; --line: #27272A; --ink: #FAFAFA; --muted: #A1A1AA; --brand: #34D399; --brand-tint: #022C22; --danger: #FB7185; --danger-tint: #4C0519; --warning: #FBBF24; --warning-tint: #451A03 }
}
* { box-sizing: border-box; margin: 0 }
body { max-width: 600px; margin: auto; padding: clamp(24px, 6vh, 64px) 20px; background: var(--page); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
:focus-visible { outline: 3px solid var(--brand); outline-offset: 2px }
header a { display: inline-flex; align-items: center; gap: 10px; margin-bottom: 20px; border-radius: 12px; color: inherit; font-size: 1.5rem; font-weight: 800; letter-spacing: -.02em; text-decoration: none }
main { padding: 32px clamp(20px, 6vw, 40px); border: 1px solid var(--line); border-radius: 32px; background: var(--card) }
.disc { display: block; width: 86px; height: 86px; margin: 0 auto 16px; padding: 22px; border-radius: 50%; fill: none; stroke: currentColor; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round }
.brand { background: var(--brand-tint); color: var(--brand) }
.danger { background: var(--danger-tint); color: var(--danger) }
.warning { background: var(--warning-tint); color: var(--warning) }
h1 { font-size: 1.75rem; line-height: 1.3; font-weight: 800 }
h1 + p { margin-top: 8px; color: var(--muted); text-wrap: balance }
dl, form { margin-top: 24px; padding-top: 24px; border-top: 1px solid var(--line) }
dt, label { color: var(--muted); font-size: .75rem; font-weight: 700; letter-spacing: 2px; text-transform: uppercase }
:is(dt, label):lang(ar) { font-size: .875rem; letter-spacing: 0 }
dd { margin-top: 2px; font-size: 1.125rem; font-weight: 700 }
dd + dt { margin-top: 20px }
dd:first-of-type { font-size: 1.5rem; line-height: 1.35; font-weight: 800 }
code { display: inline-block; margin-top: 4px; padding: 6px 18px; border-radius: 99px; background: var(--sunken) }
code, input { font: 700 1.125rem/1.5 ui-monospace, Menlo, Consolas, monospace; letter-spacing: 2px }
form { display: flex; flex-wrap: wrap; gap: 12px; text-align: start }
label { width: 100% }
input { flex: 99 1 220px; min-width: 0; min-height: 60px; padding: 0 20px; border: 1.5px solid var(--outline); border-radius: 20px; background: var(--sunken); color: inherit; text-transform: uppercase }
button { flex: 1 1 auto; min-height: 60px; padding: 0 32px; border: 0; border-radius: 99px; background: linear-gradient(135deg, #047857, #065F46); color: #FFFFFF; font: 800 1.125rem system-ui, sans-serif; cursor: pointer }
button:active { transform: scale(.96) }
</style>`;
