import type React from 'react';
import { favicon, PNG_ICON_PATH, stylesheet } from '../kit/assets';
import { useFrame } from '../kit/frame';

const MAX_DESCRIPTION = 200;

/** What a link to a page unfurls to. */
export interface Preview {
  description: string;
  imageUrl?: string | null;
  type?: 'article' | 'profile';
}

interface HeadProps {
  title: string;
  preview?: Preview;
}

const shorten = (text: string): string => {
  const letters = [...text.replace(/\s+/g, ' ')];
  const rest = letters.splice(MAX_DESCRIPTION);
  return letters.join('') + (rest.length > 0 ? '…' : '');
};

export const Head: React.FC<HeadProps> = ({ title, preview }) => {
  const { origin, path } = useFrame();
  const address = origin + path.split('?')[0];
  return (
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{`${title} · Knotyard`}</title>
      <link rel="stylesheet" href={stylesheet.path} />
      <link rel="icon" href={favicon.path} />
      {preview ? (
        <>
          <link rel="canonical" href={address} />
          <meta name="description" content={shorten(preview.description)} />
          <meta property="og:site_name" content="Knotyard" />
          <meta property="og:type" content={preview.type ?? 'website'} />
          <meta property="og:url" content={address} />
          <meta property="og:title" content={title} />
          <meta
            property="og:description"
            content={shorten(preview.description)}
          />
          <meta
            property="og:image"
            content={preview.imageUrl ?? origin + PNG_ICON_PATH}
          />
          <meta name="twitter:card" content="summary" />
        </>
      ) : (
        <meta name="robots" content="noindex" />
      )}
    </head>
  );
};
