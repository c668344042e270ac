/** The files of `app/` that load after Home. The bundler cannot list a folder without bundling it. */
export const LATER_ROUTES = [
  "./[stage]/[part].tsx",
  "./about.tsx",
  "./clients.tsx",
  "./credits.tsx",
  "./progress.tsx",
  "./reports/[id].tsx",
  "./reports/index.tsx",
  "./settings.tsx",
  "./summary/[id].tsx",
  "./word-list.tsx",
  "./words/[id].tsx",
  "./words/index.tsx",
];
