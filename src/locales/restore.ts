import { defineWords } from '@/lib/words/define';

export const restoreWords = defineWords('restore', {
  ko: {
    title: '복원',
    intro:
      '마중에서 만든 백업 파일을 골라 주세요. 무엇이 들었는지 먼저 보여 드리고, 파일에 없는 기록은 그대로 둬요.',
    pick: '백업 파일 고르기',
    'pick.other': '다른 파일 고르기',
    'empty.title': '아직 고른 파일이 없어요',
    'empty.message':
      '쓰던 기기의 더보기 › 백업과 복원에서 만들 수 있어요. 이름이 .majung으로 끝나고, {{limit}}까지 열 수 있어요.',
    'locked.title': '암호가 걸린 파일이에요',
    'locked.message': '암호를 넣으면 무엇이 들었는지 볼 수 있어요.',
    'locked.hint': '백업을 만들 때 정한 암호예요.',
    unlock: '파일 열기',
    madeAt: '백업한 때',
    contents: '파일에 든 것',
    keeps: '파일에 없는 기록은 이 기기에 그대로 남아요.',
    setsAside:
      '읽지 못한 기록({{parts}})은 지우지 않고 따로 보관해요. 설정에서 다시 열어 볼 수 있어요.',
    twins: '같은 사람인가요?',
    twin: '한 사람으로 합치기: 파일의 ‘{{theirs}}’, 이 기기의 ‘{{ours}}’',
    'twin.dates': '복무 시작일: 파일 {{theirs}} · 이 기기 {{ours}}',
    meetsSpace:
      '함께 보는 일정은 지금 그대로 두고, 아무것도 새로 공유하지 않아요. 파일에만 있는 일정은 복원한 뒤에 되살릴지 여쭤볼게요.',
    differ: '파일과 이 기기에서 서로 다른 기록',
    'differ.part': '{{part}} {{count, number}}개',
    'winner.file': '파일대로 바꾸기',
    'winner.device': '이 기기 것 두기',
    restore: '복원하기',
    'ask.title': '파일의 내용으로 바꿀까요?',
    'ask.message':
      '양쪽에 다 있는 기록은 백업한 때의 내용으로 돌아가고, 되돌릴 수 없어요. 파일에 없는 기록은 그대로 남아요.',
    'ask.confirm': '바꾸기',
    done: '복원했어요',
    'done.message':
      '로그인은 파일에 담기지 않아요. 일정을 함께 보고 있었다면 로그인한 뒤에 다시 이어져요.',
    'done.next': '계속하기',
    unchanged: '이 기기의 기록은 바뀌지 않았어요.',
    'problem.notBackup':
      '마중의 백업 파일이 아니에요. 이름이 .majung으로 끝나는 파일을 골라 주세요.',
    'problem.packed': '압축된 파일이에요. 압축을 풀고 안에 든 .majung 파일을 골라 주세요.',
    'problem.cutShort': '파일이 중간에 끊겼어요. 끝까지 내려받거나 다시 옮겨 주세요.',
    'problem.damaged': '파일이 손상됐어요. 다른 프로그램으로 열지 말고 원본을 다시 옮겨 주세요.',
    'problem.newer': '더 최신 버전의 마중에서 만든 파일이에요. 앱을 업데이트해 주세요.',
    'problem.tooLarge': '파일이 너무 커요. 백업 파일은 {{limit}}를 넘지 않아요.',
    'problem.wrongPassphrase': '암호가 맞지 않아요. 대소문자와 한/영 입력을 확인해 주세요.',
    'problem.unreadable':
      '파일을 읽지 못했어요. 저장 공간이 넉넉한지 확인하고, 기기에 내려받은 뒤 다시 골라 주세요.',
    'problem.noRoom': '기기에 저장하지 못했어요. 저장 공간을 비운 뒤 다시 시도해 주세요.',
    'problem.overfull':
      '이 기기의 기록과 합치면 노트 하나에 담을 수 있는 양을 넘어요. 오래된 기록을 정리해 주세요.',
  },
  en: {
    title: 'Restore',
    intro:
      'Choose a backup that Majung made. You see what is inside first, and whatever it does not hold stays as it is.',
    pick: 'Choose a backup file',
    'pick.other': 'Choose another file',
    'empty.title': 'No file chosen yet',
    'empty.message':
      'Make one on your old device, under More › Backup and restore. Its name ends in .majung, and it can be up to {{limit}}.',
    'locked.title': 'This file is locked',
    'locked.message': 'Enter its passphrase to see what is inside.',
    'locked.hint': 'The one that was chosen when the backup was made.',
    unlock: 'Open the file',
    madeAt: 'Backed up',
    contents: 'In this file',
    keeps: 'Whatever the file does not hold stays on this device.',
    setsAside:
      'What could not be read ({{parts}}) is set aside, not erased. You can try it again from Settings.',
    twins: 'Is he the same soldier?',
    twin: '{{theirs}} in the file is {{ours}} on this device',
    'twin.dates': 'Entry date: {{theirs}} in the file, {{ours}} here',
    meetsSpace:
      'The shared dates stay as they are, and nothing new is shared. You are asked afterwards about events that only the file holds.',
    differ: 'Where the file and this device differ',
    'differ.part': '{{part}}: {{count, number}}',
    'winner.file': 'Use the file’s',
    'winner.device': 'Keep this device’s',
    restore: 'Restore',
    'ask.title': 'Replace with the file’s version?',
    'ask.message':
      'Records that both hold go back to how they were at the backup, and this cannot be undone. Whatever the file does not hold stays.',
    'ask.confirm': 'Replace',
    done: 'Restored',
    'done.message':
      'A backup does not sign you in. If you share these dates, they catch up once you are signed in.',
    'done.next': 'Continue',
    unchanged: 'Nothing on this device has changed.',
    'problem.notBackup': 'This is not a Majung backup. Choose a file whose name ends in .majung.',
    'problem.packed': 'This is a compressed archive. Unpack it and choose the .majung file inside.',
    'problem.cutShort': 'The file is cut short. Download or copy it again, to the end.',
    'problem.damaged':
      'The file is damaged. Copy the original again, without opening it in another program.',
    'problem.newer': 'A newer version of Majung made this file. Update the app to open it.',
    'problem.tooLarge': 'The file is too large. A backup is never more than {{limit}}.',
    'problem.wrongPassphrase':
      'That passphrase is wrong. Check capitals and the keyboard’s language.',
    'problem.unreadable':
      'The file could not be read. Check for free space, download it to this device and choose it again.',
    'problem.noRoom': 'This device could not store it. Free some storage and try again.',
    'problem.overfull':
      'Together with what is on this device, it is more than one note can hold. Remove some old entries.',
  },
});
