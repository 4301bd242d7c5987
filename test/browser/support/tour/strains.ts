import { NAMES } from './diary'

export async function strains(guide) {
  const { open, see, press, card, fill, dismiss, leave, t } = guide
  await open('/strains')
  const order = { order: t('strain.sort.name') }
  await see('strains', 'strain.sort.current', order)
  await press('strain.sort.current', order)
  await see('sort sheet', 'strain.sort.label')
  await dismiss()
  await press('strain.genetics.label')
  await see('genetics sheet', 'strain.filter.any')
  await dismiss()
  await press('strain.thcPct')
  await see('potency sheet', 'strain.filter.apply')
  await dismiss()
  await press('strain.own.add')
  await see('new strain', 'strain.own.new')
  await leave('common.close')
  await fill('strain.search.label', 'Northern Lights')
  await press('Northern Lights')
  await see('strain', 'run.strain.title')
  await press('strain.note.edit')
  await see('note sheet', 'common.save')
  await dismiss()
  await leave()
  await fill('strain.search.label', NAMES.own)
  await card(NAMES.own)
  await see('own strain', 'strain.opinion')
  await press('common.moreOptions')
  await see('strain menu', 'strain.own.delete')
  await press('strain.own.edit')
  await see('strain form', 'common.save')
}
