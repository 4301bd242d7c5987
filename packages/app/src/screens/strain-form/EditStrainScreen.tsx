import { useLocalSearchParams } from 'expo-router'
import { NotFound } from '@/components/layout/NotFound'
import { useOutline } from '@/hooks/useOutline'
import { StrainFormScreen } from '@/screens/strain-form/StrainFormScreen'

export function EditStrainScreen() {
  const { strainId } = useLocalSearchParams<{ strainId: string }>()
  const strain = useOutline().ownStrains.find(({ id }) => id === strainId)
  return strain ? (
    <StrainFormScreen key={strain.id} strain={strain} />
  ) : (
    <NotFound />
  )
}
