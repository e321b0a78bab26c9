import { Image } from 'expo-image';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { radii } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

interface ItemPhotoProps {
  fileName: string | null;
  size: number;
}

/** The placeholder tile stays visible if there is no photo or its file is missing. */
export function ItemPhoto({ fileName, size }: ItemPhotoProps) {
  const { photoStorage } = useServices();
  return (
    <View aria-hidden>
      <IconTile icon={ShoppingBag} size={size} />
      {fileName !== null && (
        <Image
          source={{ uri: photoStorage.getPhotoUri(fileName) }}
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, borderRadius: radii.control },
});
