import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {useAsyncData} from '../../helpers/useAsyncData';
import type {PurchaseResult} from '../../services/billing';
import {useServices} from '../../services/services';
import {selectNetworkType} from '../../store/device';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {
  type BillingOperation,
  runBillingOperation,
} from '../../store/thunks/purchase';
import {Button} from '../Button';
import {messages} from './messages';
import {PurchaseNotice, type PurchaseNoticeType} from './PurchaseNotice';

const getNoticeType = (
  operation: BillingOperation,
  result: PurchaseResult,
): PurchaseNoticeType | null => {
  switch (result.status) {
    case 'ok':
      return null;
    case 'unavailable':
      return 'unavailable';
    case 'cancelled':
      return result.reason ?? (operation === 'purchase' ? 'cancelled' : null);
  }
};

export const PurchaseButtons = ({isBuyPrimary}: {isBuyPrimary: boolean}) => {
  const {formatMessage} = useIntl();
  const {billing} = useServices();
  const dispatch = useStoreDispatch();
  const {data: product} = useAsyncData(
    useCallback(() => billing.getProduct(), [billing]),
    useStoreSelector(selectNetworkType),
  );
  const [runningOperation, setRunningOperation] =
    useState<BillingOperation | null>(null);
  const [lastOutcome, setLastOutcome] = useState<{
    noticeType: PurchaseNoticeType | null;
  }>();

  const runOperation = async (operation: BillingOperation) => {
    setRunningOperation(operation);
    const result = await dispatch(runBillingOperation(operation));
    setLastOutcome({noticeType: getNoticeType(operation, result)});
    setRunningOperation(null);
  };

  const isRunning = runningOperation !== null;
  const productNoticeType =
    product?.status === 'unavailable' ? 'unavailable' : null;
  const noticeType = lastOutcome ? lastOutcome.noticeType : productNoticeType;

  return (
    <>
      {noticeType && !isRunning && <PurchaseNotice type={noticeType} />}
      <Button
        variant={isBuyPrimary ? 'primary' : 'secondary'}
        label={
          product?.status === 'ok'
            ? formatMessage(messages.buyForPrice, {price: product.price})
            : formatMessage(messages.buy)
        }
        isBusy={product === undefined || runningOperation === 'purchase'}
        isDisabled={isRunning}
        onPress={() => runOperation('purchase')}
      />
      <Button
        variant={isBuyPrimary ? 'secondary' : 'text'}
        label={formatMessage(messages.restore)}
        isBusy={runningOperation === 'restore'}
        isDisabled={isRunning}
        onPress={() => runOperation('restore')}
      />
    </>
  );
};
