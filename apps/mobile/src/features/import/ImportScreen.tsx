import type { ReactElement } from 'react';
import { PreviewPage } from './PreviewPage';
import { StartPage } from './StartPage';
import { usePreview } from './use-preview';

export function ImportScreen(): ReactElement {
  const { shown, ...previewing } = usePreview();
  return shown ? <PreviewPage {...previewing} shown={shown} /> : <StartPage {...previewing} />;
}
