/* The app's tokens, from src/theme. */

@font-face {
  font-family: Figtree;
  font-weight: 500;
  src: url('/simulator/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  src: url('/simulator/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  src: url('/simulator/assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Figtree;
  font-weight: 800;
  src: url('/simulator/assets/fonts/Figtree-ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f2f7f8, #0a1417);
  --surface: light-dark(#ffffff, #122126);
  --border: light-dark(#dce7ea, #24383f);
  --text: light-dark(#0f1f24, #eaf3f5);
  --text-secondary: light-dark(#506870, #9bb1b8);
  --primary: light-dark(#0b4654, #7fd1e0);
  --on-primary: light-dark(#ffffff, #06232a);
  --primary-container: light-dark(#e0eef1, #17333b);
  --warning: light-dark(#7a5200, #f5cf7a);
  --warning-container: light-dark(#fff4d9, #33290f);
  --error: light-dark(#c62f35, #ff8585);
  --error-container: light-dark(#fdebeb, #3a1b1e);
  --accent: #f5b83d;
  --on-accent: #0f1f24;
  --on-brand: #ffffff;
  --on-brand-secondary: #b4d0d6;
  --call-gradient: linear-gradient(#0b4654, #06222a);
  --call-control: rgb(255 255 255 / 12%);
  --answer: #0f8452;
  --hang-up: #d3343a;

  --font-keypad: 600 26px/32px Figtree, sans-serif;
  --font-title: 800 22px/28px Figtree, sans-serif;
  --font-row-title: 600 16px/22px Figtree, sans-serif;
  --font-body: 500 15px/21px Figtree, sans-serif;
  --font-detail: 500 13px/18px Figtree, sans-serif;
  --font-section-label: 700 11px/14px Figtree, sans-serif;

  --radius-control: 14px;
  --radius-card: 20px;
  --radius-sheet: 28px;
  --radius-round: 999px;
}
