import { LinkField } from '@/components/itemForm/LinkField';
import type { ItemFormProps } from '@/components/itemForm/useItemForm';
import { Card } from '@/components/ui/Card';

export function LinkImportCard(formProps: ItemFormProps) {
  return (
    <Card>
      <LinkField {...formProps} />
    </Card>
  );
}
