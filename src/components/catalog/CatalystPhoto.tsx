import { Icon } from '../ui/Icon';
import { Picture, type PictureProps } from '../ui/Picture';

/** The placeholder is an icon, because a drawing of a converter could pass for the part's shape. */
export function CatalystPhoto(props: Omit<PictureProps, 'placeholder' | 'failureText'>) {
  return (
    <Picture
      {...props}
      placeholder={<Icon name="image" color="muted" />}
      failureText={props.size === 'full' ? "The photo didn't load" : undefined}
    />
  );
}
