import type { ComponentChildren } from 'preact';

export interface Section {
  title: string;
  /** Under `/admin`, such as `/admin/sources`. */
  path: string;
}

interface Props {
  title: string;
  sections: Section[];
  current?: Section;
  children: ComponentChildren;
}

export function Frame({ title, sections, current, children }: Props) {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Crypto News staff`}</title>
        <link rel="stylesheet" href="/admin/style.css" />
      </head>
      <body>
        <header class="top">
          <span class="brand">
            Crypto News <span class="muted">staff</span>
          </span>
          {current && (
            <>
              <nav aria-label="Sections">
                {sections.map((section) => (
                  <a href={section.path} aria-current={section === current ? 'page' : undefined}>
                    {section.title}
                  </a>
                ))}
              </nav>
              <form method="post" action="/admin/sign-out">
                <button class="quiet">Sign out</button>
              </form>
            </>
          )}
        </header>
        <main>{children}</main>
      </body>
    </html>
  );
}
