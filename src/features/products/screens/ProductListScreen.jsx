import { Card, CardRow, SkeletonList } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProducts } from '../../../hooks/useMasterData';
import { ImportButton } from '../../imports/components/ImportButton';
import { MasterDataList } from '../../masterData/components/MasterDataList';
import { useMasterDataFilter } from '../../masterData/hooks/useMasterDataFilter';
import { filterByActivity } from '../../masterData/utils/filterByActivity';

export function ProductListScreen({ navigation }) {
  const filter = useMasterDataFilter();
  const { q, active } = filter.params;
  const products = useProducts({ q, shouldIncludeInactive: true });

  return (
    <MasterDataList
      type="product"
      list={filterByActivity(products, active)}
      filter={filter}
      actions={<ImportButton resource="products" />}
      skeleton={<SkeletonList hasFooter={false} />}
      searchPlaceholder="Search products"
      emptyMessage="Add what you sell, with its price, so that your team can take orders."
      renderItem={product => (
        <ProductCard
          product={product}
          onPress={() => navigation.navigate('ProductForm', { id: product.id })}
        />
      )}
    />
  );
}

function ProductCard({ product, onPress }) {
  const { formatTrimmedMoney } = useFormatters();
  const price = formatTrimmedMoney(product.unitPrice);
  const subtitle = `Per ${product.unit}${product.active ? '' : ' · Deactivated'}`;
  return (
    <Card
      accessibilityLabel={`${product.name}, ${price}, ${subtitle}`}
      onPress={onPress}
    >
      <CardRow
        icon={product.active ? 'cube-outline' : 'ban-outline'}
        tone={product.active ? 'brand' : 'neutral'}
        title={product.name}
        subtitle={subtitle}
        value={price}
      />
    </Card>
  );
}
