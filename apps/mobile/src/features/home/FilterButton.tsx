import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Sheet } from '../../ui';
import { FilterFields } from './FilterFields';
import type { ListFilter } from './use-list-filter';

export function FilterButton({ filter }: { filter: ListFilter }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function reset(): void {
    filter.narrow({ from: undefined, to: undefined, partnerId: undefined });
    close();
  }

  return (
    <>
      <IconButton icon="sliders" label={t('home.filter.title')} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={t('home.filter.title')}
        onClose={close}
        footer={
          <>
            <Button variant="outline" label={t('home.filter.reset')} onPress={reset} />
            <Button label={t('common.done')} onPress={close} />
          </>
        }
      >
        <FilterFields filter={filter} />
      </Sheet>
    </>
  );
}
