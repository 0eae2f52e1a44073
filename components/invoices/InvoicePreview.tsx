import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo } from '@/components/business/Logo';
import { Card, RowGroup } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Amount, FigureRow, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { InvoiceContent } from '@/lib/domain/invoices/snapshots';
import { useLogo } from '@/lib/hooks/use-business';
import { useInvoiceText } from '@/lib/hooks/use-invoices';

function Block({ title, lines }: { title: string; lines: string[] }): ReactElement {
  return (
    <Column gap="none">
      <Text variant="strong">{title}</Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} tone="neutral">
          {line}
        </Text>
      ))}
    </Column>
  );
}

/** Its children stand under the customer. */
export function InvoicePreview({ invoice, children }: { invoice: InvoiceContent; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const text = useInvoiceText()(invoice);
  const logo = useLogo(invoice.snapshot.business.logoUri);
  const { name, address, taxId } = text.business;
  return (
    <Column testID="invoice-preview">
      {text.replaced !== undefined && <Notice message={text.replaced} />}
      {text.warning !== undefined && <Notice tone="red" message={text.warning} />}
      <Card>
        {logo && <Logo uri={logo} />}
        <Block title={name} lines={[address, taxId && t('receipt.taxId', { taxId })]} />
        <Block title={text.title} lines={text.references} />
        <Block title={text.customer} lines={text.particulars} />
        {children}
      </Card>
      {text.lines.length > 0 && (
        <RowGroup>
          {text.lines.map(({ title, details, sum, total }, index) => (
            <Row key={index} title={title} details={details} amount={<Amount>{total}</Amount>}>
              <Text variant="caption" tone="neutral" figures>
                {sum}
              </Text>
            </Row>
          ))}
        </RowGroup>
      )}
      <Card>
        {text.figures.map((figure, index) => (
          <FigureRow key={index} {...figure} />
        ))}
      </Card>
    </Column>
  );
}
