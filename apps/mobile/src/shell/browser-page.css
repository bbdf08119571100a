:root {
  color-scheme: light dark;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  background: light-dark(#f7f4ef, #131217);
}

:focus-visible {
  outline: 2px solid light-dark(#3f46b8, #aeb4ff);
}

:where(:focus-visible) {
  outline-offset: 2px;
}
