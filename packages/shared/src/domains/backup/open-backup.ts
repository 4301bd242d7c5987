import type { FileSource } from '../common/file-source'
import { joinBytes } from './bytes'
import { crc32 } from './crc32'
import { refusal } from './errors'
import {
  type ArchivedFile,
  type Backup,
  DOCUMENT_NAME,
  FORMAT_NAME,
  PHOTO_FOLDERS,
  photoNamesOf,
} from './format'
import { checkDocumentLimit, checkPhotoLimits, MAX_PHOTO_FILES } from './limits'
import { readDocument } from './read-document'
import { listMembers, locate, type Member, readMember } from './read-zip'
import { LocalHeader } from './zip-records'

/** macOS adds a twin of each file, and any tool may add folders. */
const MAX_MEMBERS = 2 * MAX_PHOTO_FILES + 100
const HEAD_BYTES = 1024

const folderOf = ({ path }: Member) => path.slice(0, path.lastIndexOf('/') + 1)
const nameOf = (member: Member) => member.path.slice(folderOf(member).length)

/** A full backup's document in any folder, or else a JSON file of any name. */
function findDocument(members: readonly Member[]) {
  const named = (test: (name: string) => boolean) =>
    members.filter((member) => test(nameOf(member)))
  const full = named((name) => name === DOCUMENT_NAME)
  // The twins that macOS adds start with a dot.
  const loose = named((name) => /^[^.].*\.(json|zip)$/i.test(name))
  const ours = loose.filter((member) => nameOf(member).includes(FORMAT_NAME))
  const [known, rival] = full.length ? full : ours
  if (rival) throw refusal('severalBackups')
  const document = known ?? (loose.length === 1 ? loose[0] : undefined)
  if (!document) throw refusal('foreign')
  if (/zip$/i.test(document.path)) throw refusal('zipInZip')
  return document
}

async function openArchive(source: FileSource): Promise<Backup> {
  const members = await listMembers(source, MAX_MEMBERS)
  const document = findDocument(members)
  checkDocumentLimit(document.size)
  const content = await readDocument(
    joinBytes(await readMember(source, document))
  )

  // Names come from the decoded diary, never from the archive's paths.
  const unused = new Map(members.map((member) => [member.path, member]))
  const files: ArchivedFile[] = []
  const names = photoNamesOf(content.diary.entries)
  for (const name of names) {
    for (const folder of PHOTO_FOLDERS) {
      const member = unused.get(`${folderOf(document)}${folder}/${name}`)
      if (!member) continue
      unused.delete(member.path)
      files.push({
        folder,
        name,
        size: member.size,
        read: () => readMember(source, member),
        matches: (bytes) =>
          bytes.length === member.size && crc32(bytes) === member.crc,
      })
    }
  }
  checkPhotoLimits(files)
  // A photo whose listed name is damaged must not pass for a missing one.
  for (const member of unused.values()) await locate(source, member)

  // Without its photos it must not count as the last full backup.
  const isFull = files.length > 0 || names.length === 0
  return { kind: isFull ? 'full' : 'json', ...content, files }
}

/**
 * Reads either kind of backup, whatever its name, or rejects with a
 * BackupError. A photo's checksum is checked whenever it is read.
 */
export async function openBackup(source: FileSource): Promise<Backup> {
  if (source.size === 0) throw refusal('empty')
  const head = await source.read(0, HEAD_BYTES)
  if (LocalHeader.isAt(head)) return openArchive(source)
  if (head[0] === 0xff && head[1] === 0xfe) throw refusal('notUtf8')
  if (!/^\s*\{/.test(new TextDecoder().decode(head))) throw refusal('foreign')
  checkDocumentLimit(source.size)
  const content = await readDocument(await source.read(0, source.size))
  return { kind: 'json', ...content, files: [] }
}
