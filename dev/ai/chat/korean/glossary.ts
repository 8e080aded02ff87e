/** Everyday Korean. Entries are `korean=english`, and `|` separates spellings of one stem. */

function parseEntries(entries: string): Map<string, string> {
  return new Map(
    entries.split(',').flatMap(entry => {
      const [spellings = '', english = ''] = entry.trim().split('=');
      return spellings.split('|').map(korean => [korean, english] as const);
    }),
  );
}

/** A particle, a copula or a form of 하다 may follow. The English has the article it needs. */
export const NOUNS = parseEntries(`
  회사=the company, 사무실=the office, 회의=a meeting, 발표=a presentation, 면접=a job interview,
  야근=overtime, 회식=a team dinner, 출장=a business trip, 마감=a deadline, 보고서=a report,
  출근=going to work, 퇴근=leaving work, 출퇴근=the commute, 재택|재택근무=remote work,
  상사|부장님|사장님=the boss, 팀장|팀장님=the team leader, 동료=a coworker, 고객|거래처=a client,
  선배=a senior colleague, 후배=a junior colleague, 월급|연봉=salary, 승진=a promotion,
  이직=a job change, 퇴사=quitting a job, 휴가=a vacation, 연차=a day off, 프로젝트=a project,
  업무=work, 계약=a contract, 예산=the budget, 일정=the schedule, 회사원|직장인=an office worker,
  개발자=a developer, 간호사=a nurse, 의사=a doctor, 선생님=a teacher, 공무원=a civil servant,
  학생=a student, 학교=school, 학원=a private academy, 시험=an exam, 숙제=homework, 공부=studying,
  영어=English, 가족=family, 부모님=parents, 엄마|어머니=mom, 아빠|아버지=dad, 남편=husband,
  아내=wife, 아들=a son, 딸=a daughter, 언니|누나=an older sister, 오빠|형=an older brother,
  여동생=a younger sister, 남동생=a younger brother, 동생=a younger sibling, 할머니=grandmother,
  할아버지=grandfather, 조카=a niece or nephew, 친구=a friend, 남자친구=a boyfriend,
  여자친구=a girlfriend, 소개팅=a blind date, 결혼식=a wedding, 생일=birthday, 선물=a gift,
  약속=plans, 파티=a party, 강아지=a puppy, 고양이=a cat, 아침=morning, 점심=lunch, 저녁=dinner,
  밥=a meal, 야식=a late-night snack, 간식=a snack, 반찬=side dishes, 음식=food, 요리=cooking,
  식당=a restaurant, 맛집=a great restaurant, 배달=delivery, 커피=coffee, 술=alcohol, 맥주=beer,
  소주=soju, 치킨=fried chicken, 삼겹살=pork belly, 김치찌개=kimchi stew, 된장찌개=soybean paste stew,
  떡볶이=spicy rice cakes, 라면=instant noodles, 냉면=cold noodles, 만두=dumplings, 김치=kimchi,
  고기=meat, 과일=fruit, 빵=bread, 집=home, 이사=moving house, 월세=rent, 청소=cleaning,
  빨래=the laundry, 설거지=the dishes, 지하철=the subway, 버스=the bus, 공항=the airport,
  병원=the hospital, 치과=the dentist, 약국=the pharmacy, 은행=the bank, 공원=the park,
  편의점=a convenience store, 시장=the market, 도서관=the library, 헬스장=the gym, 고향=hometown,
  바다=the sea, 산=a mountain, 여행=a trip, 운동=exercise, 등산=hiking, 산책=a walk, 수영=swimming,
  축구=soccer, 야구=baseball, 낚시=fishing, 자전거=a bike, 영화=a movie, 드라마=a TV drama,
  음악=music, 노래=a song, 노래방=karaoke, 콘서트=a concert, 책=a book, 취미=a hobby, 낮잠=a nap,
  감기=a cold, 몸살=body aches, 두통=a headache, 약=medicine, 건강=health, 건강검진=a checkup,
  스트레스=stress, 고민=a worry, 실수=a mistake, 돈=money, 날씨=the weather, 비=rain,
  우산=an umbrella, 장마=the rainy season, 미세먼지=fine dust, 주말=the weekend, 명절=a holiday,
  테스트=a test, 예약=an appointment, 워크숍=a workshop, 연설=a speech, 데이트=a date,
  눈치=reading the room, 서울=Seoul, 부산=Busan, 제주|제주도=Jeju, 한국=Korea, 일본=Japan`);

/** Stems of intransitive verbs, adjectives and set phrases. Any ending may follow. */
export const PREDICATE_STEMS = parseEntries(`
  피곤=tired, 힘들|힘든|힘드=tough, 졸려|졸리|졸렸=sleepy, 배고프|배고파|배고팠=hungry,
  배불러|배부르=full, 바쁘|바빠|바빴|바쁜=busy, 아프다|아프고|아픈|아파요|아파서|아팠=sick, 행복=happy,
  기쁘|기뻐|기뻤=glad, 슬프|슬퍼|슬펐=sad, 화나|화났=angry, 짜증=annoyed, 답답=frustrated,
  걱정=worried, 긴장|떨려=nervous, 불안=anxious, 우울=depressed, 외로|외롭=lonely, 심심=bored,
  지루|재미없=boring, 재미있|재밌=fun, 설레|신나|신났=excited, 뿌듯=proud, 서운|섭섭=hurt,
  부끄|창피=embarrassed, 무서|무섭=scary, 귀찮=a hassle, 귀여|귀엽=cute, 예쁘|예뻐|예뻤=pretty,
  맛있=delicious, 매워|매운|맵|매웠=spicy, 어려|어렵=difficult, 쉬워|쉬운|쉽=easy,
  비싸|비쌌|비싼=expensive, 추워|춥|추웠|추운=cold, 더워|덥|더웠|더운=hot, 
  싫어=don't like, 좋=good, 괜찮=fine, 대박=awesome, 
  쉬었=rested, 잤=slept, 안녕하세요=hello, 반가|반갑=nice to meet you,
  감사합|감사해|고마워|고맙=thank you, 미안|죄송=sorry, 몰라|모르겠=I don't know`);

/** Stems of the verbs that take an object. Any ending may follow. */
export const TRANSITIVE_STEMS = parseEntries(`
  있=have, 좋아해|좋아하|좋아합=like, 먹었=ate, 마셨=drank, 갔=went to, 봤=saw, 만났=met, 샀=bought, 했=did`);

/** Matched as whole words. */
export const FUNCTION_WORDS = parseEntries(`
  오늘|오늘은=today, 어제|어제는=yesterday, 내일|내일은=tomorrow, 모레=the day after tomorrow,
  지금=now, 요즘=these days, 너무=so, 정말|진짜=really, 아주=very, 많이=a lot, 조금|좀=a little,
  네|예|응=yes, 아니|아니요|아뇨=no, 안|못=not, 안녕=hi, 그리고=and, 그래서=so, 근데|그런데|하지만=but,
  저는|나는|제가|내가=I`);
