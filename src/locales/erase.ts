import { defineWords } from '@/lib/words/define';

export const eraseWords = defineWords('erase', {
  ko: {
    section: '이 기기의 기록',
    erase: '이 기기의 기록 모두 지우기',
    'erase.detail': '기기를 넘기거나 처음부터 다시 시작할 때',
    'everything.title': '이 기기의 기록을 모두 지울까요?',
    'everything.message':
      '복무 정보, 일정, 노트, 지도 핀, 사진과 녹음, 위젯과 알림이 모두 지워지고 되돌릴 수 없어요. 따로 저장한 백업 파일은 남아요.',
    'leftovers.title': '남은 기록도 지울까요?',
    'leftovers.message':
      '생리 노트, 지도 핀, 사진 같은 내 기록은 이 기기에 남아서 다음에 쓰는 사람이 볼 수 있어요. 지우면 되돌릴 수 없어요.',
    account: '계정은 그대로 두고 로그아웃해요.',
    unsent:
      '함께 보기에 아직 보내지 못한 변경이 있어요. 지금 지우면 고친 내용도, 나가기도 전해지지 않고 가족 링크도 그대로 열려 있어요.',
    confirm: '모두 지우기',
    keep: '남겨 두기',
    done: '이 기기의 기록을 모두 지웠어요',
    failed: '지우지 못한 기록이 있어요.',
    retry: '다시 지우기',
  },
  en: {
    section: 'Data on this device',
    erase: 'Erase everything on this device',
    'erase.detail': 'Before you pass it on, or to start over',
    'everything.title': 'Erase everything on this device?',
    'everything.message':
      'Soldiers, events, notes, map pins, photos, recordings, widgets and notifications all go, for good. Backup files that you saved elsewhere stay.',
    'leftovers.title': 'Erase the rest too?',
    'leftovers.message':
      'Your own data, such as a period note, map pins and photos, stays on this device, where the next person can see it. Erasing cannot be undone.',
    account: 'You are signed out, and your account stays.',
    unsent:
      'Some changes to shared dates have not gone out. Erase now and they never will: edits are lost, you stay a member, and a family link stays open.',
    confirm: 'Erase everything',
    keep: 'Keep it',
    done: 'Everything on this device is erased',
    failed: 'Some data could not be erased.',
    retry: 'Erase again',
  },
});
