import type { PhotoFolder } from '@fanleaf/shared/backup/format'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Photo } from '@/components/photo/Photo'
import { cx } from '@/utils/join'

interface Props {
  name: string
  folder?: PhotoFolder
  className: string
  children?: ReactNode
}

/** A blur of a photo, which fills the room that the photo itself leaves. */
export function PhotoBackdrop({ name }: Pick<Props, 'name'>) {
  return (
    <View className="absolute -inset-[48px] opacity-50">
      <Photo name={name} blurRadius={24} placeholder={null} />
    </View>
  )
}

/** A whole photo in a box of any shape. */
export function PhotoPreview({ name, folder, className, children }: Props) {
  return (
    <View className={cx('overflow-hidden rounded-[20px] bg-tint', className)}>
      <PhotoBackdrop name={name} />
      <Photo name={name} folder={folder} contentFit="contain" />
      {children}
    </View>
  )
}
