export const SCRIPT_SAMPLES = {
  French: 'Où est le cœur du problème ?',
  Vietnamese: 'Tiếng Việt rất đẹp'.normalize('NFD'),
  Russian: 'План на неделю',
  Greek: 'Γωνιακή ταχύτητα ω',
  Arabic: 'خطة الأسبوع القادم',
  Hebrew: 'תוכנית לשבוע הבא',
  Hindi: 'अगले हफ़्ते की योजना',
  Bengali: 'আগামী সপ্তাহ',
  Tamil: 'அடுத்த வாரம்',
  Thai: 'แผนสัปดาห์หน้า',
  Amharic: 'የሳምንቱ ዕቅድ',
  Chinese: '下周的计划，臺灣',
  Japanese: '来週の予定です',
  Korean: '다음 주 계획',
  Maths: '∀x ∈ ℝ: ∫ √x ≤ ∞ ⇒ ☑',
};

export const JOINED_EMOJI = ['👩‍🔬', '👨‍👩‍👧', '🏳️‍🌈', '🇧🇷', '👍🏽', '3️⃣', '❤️', '↗️', '©️'];
