import { Icon } from '../ui/Icon';
import { Picture, type PictureProps } from '../ui/Picture';

/** The placeholder is an icon, because a drawing of a converter could pass for the part's shape. */
export function CatalystPhoto(props: Pick<PictureProps, 'mediaId' | 'onLoad' | 'style'>) {
  return (
    <Picture
      {...props}
      size="full"
      placeholder={<Icon name="image" color="muted" />}
      failureText="The photo didn't load"
    />
  );
}
